import { PauseForm } from "@/components/feeding/pause-form";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRouteAnimal } from "@/hooks/use-route-record";

export default function PauseFeedingRoute() {
  const animal = useRouteAnimal();

  if (!animal) return <NotFoundScreen />;
  return <PauseForm key={animal.id} animal={animal} />;
}
