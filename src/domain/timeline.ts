import type { LocalDate } from "./dates";
import { getEventDate, type AnimalEvent, type EventType } from "./event";

type TimelineRow = {
  kind: "event";
  key: string;
  event: AnimalEvent;
  /** For a weight event, the weight before it. */
  previousGrams: number | undefined;
  isFirst: boolean;
  isLast: boolean;
};

export type TimelineItem = TimelineRow | { kind: "month"; key: string; date: LocalDate };

function isSameMonth(left: AnimalEvent, right: AnimalEvent | undefined): boolean {
  return left.occurredAt.slice(0, 7) === right?.occurredAt.slice(0, 7);
}

/** Returns the rows of `events`, which are ordered oldest first, in reverse and in month groups. */
export function buildTimeline(
  events: readonly AnimalEvent[],
  type: EventType | undefined,
  isGroupedByMonth: boolean,
): TimelineItem[] {
  const visibleEvents = type ? events.filter((event) => event.type === type) : events;
  const items: TimelineItem[] = [];
  let previousGrams: number | undefined;

  visibleEvents.forEach((event, index) => {
    const isFirst = isGroupedByMonth
      ? !isSameMonth(event, visibleEvents[index + 1])
      : index === visibleEvents.length - 1;
    const isLast = isGroupedByMonth ? !isSameMonth(event, visibleEvents[index - 1]) : index === 0;
    items.push({ kind: "event", key: event.id, event, previousGrams, isFirst, isLast });
    if (isFirst && isGroupedByMonth)
      items.push({ kind: "month", key: `month/${event.id}`, date: getEventDate(event) });
    if (event.type === "weight") previousGrams = event.grams;
  });
  return items.reverse();
}
