import { EditEventForm } from "@/components/events/event-form";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRouteAnimal, useRouteEvent } from "@/hooks/use-route-record";

export default function EditEventRoute() {
  const animal = useRouteAnimal();
  const event = useRouteEvent();

  if (!animal || !event) return <NotFoundScreen />;
  return <EditEventForm key={event.id} animal={animal} event={event} />;
}
