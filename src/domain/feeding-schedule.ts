import type { Animal } from "./animal";
import {
  addCalendarDays,
  getTimestampDate,
  toInstant,
  toLocalDate,
  type ClockTime,
  type LocalDate,
} from "./dates";
import {
  filterEventsByType,
  getEventDate,
  sortEvents,
  type CareEvent,
  type FeedingEvent,
} from "./event";

export const DEFAULT_RETRY_DAYS = 1;

type FeedingSummary = Pick<Animal, "lastFedAt" | "lastMeal" | "refusalRun">;

/** Returns the fields that an animal caches about `events`, which are ordered oldest first. */
export function summarizeFeedings(events: readonly CareEvent[]): FeedingSummary {
  const feedings = filterEventsByType(events, "feeding");
  const acceptedIndex = feedings.findLastIndex((feeding) => !feeding.refused);
  const accepted = feedings[acceptedIndex];
  const refusals = feedings.slice(acceptedIndex + 1);
  const refusal = refusals.at(-1);

  return {
    lastFedAt: accepted?.occurredAt,
    lastMeal: accepted && {
      foodType: accepted.foodType,
      quantity: accepted.quantity,
      quantityUnit: accepted.quantityUnit,
    },
    refusalRun: refusal && {
      count: refusals.length,
      date: getEventDate(refusal),
      retryDays: refusal.retryDays ?? DEFAULT_RETRY_DAYS,
    },
  };
}

/** Returns today, or tomorrow when `feedTime` has already passed. */
export function calculateFirstFeedDate(feedTime: ClockTime, now: Date): LocalDate {
  const today = toLocalDate(now);
  return toInstant(today, feedTime) > now ? today : addCalendarDays(today, 1);
}

function calculateUnpausedDueDate(animal: Animal, intervalDays: number): LocalDate | undefined {
  if (animal.refusalRun)
    return addCalendarDays(animal.refusalRun.date, animal.refusalRun.retryDays);
  if (animal.lastFedAt) return addCalendarDays(getTimestampDate(animal.lastFedAt), intervalDays);
  return animal.firstFeedDate;
}

/** Returns the local due date, or undefined when `animal` has no active schedule. */
export function calculateDueDate(animal: Animal): LocalDate | undefined {
  if (animal.status !== "active" || animal.feedIntervalDays === undefined) return undefined;
  const dueDate = calculateUnpausedDueDate(animal, animal.feedIntervalDays);
  return dueDate && animal.pausedUntil && animal.pausedUntil > dueDate
    ? animal.pausedUntil
    : dueDate;
}

/** Returns `animal` with `nextFeedAt` at its due date and `feedTime` in the current zone. */
export function resolveNextFeedAt(animal: Animal): Animal {
  const nextFeedAt =
    animal.nextFeedDate && toInstant(animal.nextFeedDate, animal.feedTime).toISOString();
  return nextFeedAt === animal.nextFeedAt ? animal : { ...animal, nextFeedAt };
}

/** Returns `animal` with its due date derived again. An absent `firstFeedDate` starts at `now`. */
export function deriveSchedule(animal: Animal, now: Date): Animal {
  const firstFeedDate =
    animal.feedIntervalDays === undefined
      ? undefined
      : (animal.firstFeedDate ?? calculateFirstFeedDate(animal.feedTime, now));
  const scheduled = { ...animal, firstFeedDate };
  return resolveNextFeedAt({ ...scheduled, nextFeedDate: calculateDueDate(scheduled) });
}

/** Returns whether an edit from `previous` to `next` sets, changes or reactivates the schedule. */
function hasScheduleChanged(previous: Animal, next: Animal): boolean {
  return (
    previous.feedIntervalDays !== next.feedIntervalDays ||
    previous.feedTime !== next.feedTime ||
    previous.status !== next.status
  );
}

/** Returns `animal` with `changes`. A changed schedule evaluates its `firstFeedDate` again. */
export function applyAnimalEdit(animal: Animal, changes: Partial<Animal>): Animal {
  const edited = { ...animal, ...changes };
  return hasScheduleChanged(animal, edited) ? { ...edited, firstFeedDate: undefined } : edited;
}

/** Returns whether logging `feeding` clears `pausedUntil`. */
export function endsPause(feeding: FeedingEvent, today: LocalDate): boolean {
  return !feeding.refused && getEventDate(feeding) === today;
}

/** Returns the summary of `events`, oldest first, once `feeding` is inserted or replaced. */
export function summarizeWithFeeding(
  events: readonly CareEvent[],
  feeding: FeedingEvent,
): FeedingSummary {
  // Events before the newest other accepted feeding have no effect, so they are not sorted again.
  const startIndex = events.findLastIndex(
    (event) => event.type === "feeding" && !event.refused && event.id !== feeding.id,
  );
  const otherEvents = events.slice(Math.max(0, startIndex)).filter(({ id }) => id !== feeding.id);
  return summarizeFeedings(sortEvents([...otherEvents, feeding]));
}

/** Returns the `retryDays` of a new refusal: during a run of refusals, the last choice repeats. */
export function getRetryDays({ refusalRun, feedIntervalDays }: Animal): number {
  const choseUsualInterval =
    refusalRun !== undefined && refusalRun.retryDays !== DEFAULT_RETRY_DAYS;
  return choseUsualInterval && feedIntervalDays ? feedIntervalDays : DEFAULT_RETRY_DAYS;
}
