import { router } from "expo-router";

import { EventBadge } from "@/components/ui/event-badge";
import { ListRow } from "@/components/ui/list-row";
import { getTimestampTime } from "@/domain/dates";
import { getEventDate, type AnimalEvent } from "@/domain/event";
import { describeEvent, type EventContext } from "@/i18n/describe-event";
import { joinDetails } from "@/i18n/join-text";
import { describeWeightChange } from "@/i18n/describe-weight";

type EventRowProps = {
  event: AnimalEvent;
  previousGrams: number | undefined;
  context: EventContext;
};

export function EventRow({ event, previousGrams, context }: EventRowProps) {
  const { title, detail } = describeEvent(event, context);
  const weightChange =
    event.type === "weight" &&
    previousGrams !== undefined &&
    describeWeightChange(event.grams - previousGrams, context.weightUnit, context.formatter);
  return (
    <ListRow
      title={title}
      subtitle={[joinDetails(detail, weightChange), event.note].filter(Boolean).join("\n")}
      value={context.formatDate(getEventDate(event))}
      valueCaption={context.formatter.formatTime(getTimestampTime(event.occurredAt))}
      leading={
        <EventBadge
          type={event.type}
          icon={event.type === "feeding" && event.refused ? "refused" : event.type}
        />
      }
      onPress={() => router.navigate(`/animal/${context.animalId}/event/${event.id}`)}
    />
  );
}
