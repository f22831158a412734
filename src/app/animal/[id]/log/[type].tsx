import { useLocalSearchParams } from "expo-router";

import { NewEventForm } from "@/components/events/event-form";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { EVENT_TYPES } from "@/domain/event";
import { useRouteAnimal } from "@/hooks/use-route-record";

export default function LogEventRoute() {
  const animal = useRouteAnimal();
  const parameters = useLocalSearchParams<{ type: string }>();
  const type = EVENT_TYPES.find((eventType) => eventType === parameters.type);

  if (!type) return <NotFoundScreen subject="page" />;
  if (!animal) return <NotFoundScreen />;
  return <NewEventForm key={`${animal.id}/${type}`} animal={animal} type={type} />;
}
