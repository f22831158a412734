import { AnimalDetailScreen } from "@/components/animal-detail/animal-detail-screen";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRouteAnimal } from "@/hooks/use-route-record";

export default function AnimalRoute() {
  const animal = useRouteAnimal();

  if (!animal) return <NotFoundScreen />;
  return <AnimalDetailScreen key={animal.id} animal={animal} />;
}
