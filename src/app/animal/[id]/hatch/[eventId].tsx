import { HatchForm } from "@/components/breeding/hatch-form";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRouteAnimal, useRouteEvent } from "@/hooks/use-route-record";

export default function HatchRoute() {
  const animal = useRouteAnimal();
  const event = useRouteEvent();

  if (!animal || event?.type !== "eggs") return <NotFoundScreen />;
  return <HatchForm key={event.id} mother={animal} clutch={event} />;
}
