import type { Animal } from "./animal";
import { getOpenExpectedDates, type ExpectedDate } from "./breeding/expected-dates";
import { indexById, type Collection } from "./collection";
import { addCalendarDays, toInstant, toLocalDate } from "./dates";
import { isDue } from "./feeding-status";
import type { Reminder } from "./reminder";

/** iOS keeps 64 pending notifications. The overflow notice and the test reminder need one each. */
const MAX_REMINDER_COUNT = 60;
const BREEDING_LEAD_DAYS = [3, 0];

export type BreedingNotice = { animal: Animal; kind: ExpectedDate["kind"]; leadDays: number };

type FeedingEntry = { kind: "feeding"; fireAt: string; animals: Animal[] };
type BreedingEntry = { kind: "breeding"; fireAt: string; notices: BreedingNotice[] };
type OverflowEntry = { kind: "overflow"; fireAt: string; omittedKind: "feeding" | "breeding" };

/** The subject and time of one notification. */
export type PlanEntry = FeedingEntry | BreedingEntry | OverflowEntry;

function getRemindedDates(collection: Collection): ExpectedDate[] {
  if (!collection.settings.breedingRemindersOn) return [];
  return getOpenExpectedDates(collection).filter(({ hasReminder }) => hasReminder);
}

function planFeedingEntries(animals: readonly Animal[], now: Date): FeedingEntry[] {
  const nowIso = now.toISOString();
  const entriesByFireAt = new Map<string, FeedingEntry>();
  for (const animal of animals) {
    const fireAt = animal.nextFeedAt;
    if (!animal.remindersOn || !fireAt || fireAt <= nowIso) continue;
    const entry = entriesByFireAt.get(fireAt);
    if (entry) entry.animals.push(animal);
    else entriesByFireAt.set(fireAt, { kind: "feeding", fireAt, animals: [animal] });
  }
  return [...entriesByFireAt.values()];
}

function planBreedingEntries(collection: Collection, now: Date): BreedingEntry[] {
  const today = toLocalDate(now);
  const animalsById = indexById(collection.animals);
  const noticesByDate = new Map<string, BreedingNotice[]>();
  for (const { animalId, kind, date } of getRemindedDates(collection)) {
    const animal = animalsById.get(animalId);
    if (!animal || date < today) continue;
    for (const leadDays of BREEDING_LEAD_DAYS) {
      const fireDate = leadDays === 0 ? date : addCalendarDays(date, -leadDays);
      const notices = noticesByDate.get(fireDate) ?? [];
      notices.push({ animal, kind, leadDays });
      noticesByDate.set(fireDate, notices);
    }
  }
  return [...noticesByDate].flatMap(([fireDate, notices]) => {
    const instant = toInstant(fireDate, collection.settings.defaultFeedTime);
    return instant > now ? [{ kind: "breeding", fireAt: instant.toISOString(), notices }] : [];
  });
}

/**
 * Returns the notifications that must be pending at `now`, soonest first: at most 60, then one
 * overflow entry at the time of the first one omitted.
 */
export function planReminders(collection: Collection, now: Date): PlanEntry[] {
  const entries = [
    ...planFeedingEntries(collection.animals, now),
    ...planBreedingEntries(collection, now),
  ].sort((left, right) => Number(left.fireAt > right.fireAt) - Number(left.fireAt < right.fireAt));

  const omitted = entries[MAX_REMINDER_COUNT];
  if (!omitted) return entries;
  return [
    ...entries.slice(0, MAX_REMINDER_COUNT),
    { kind: "overflow", fireAt: omitted.fireAt, omittedKind: omitted.kind },
  ];
}

/** Returns whether `reminder`, whose time has passed, no longer asks for anything. */
export function isReminderObsolete(reminder: Reminder, collection: Collection, now: Date): boolean {
  const animalIds = new Set(reminder.animalIds);
  switch (reminder.kind) {
    case "feeding":
      return !collection.animals.some(
        (animal) => animalIds.has(animal.id) && animal.remindersOn && isDue(animal, now),
      );
    case "breeding":
      return !getRemindedDates(collection).some(({ animalId }) => animalIds.has(animalId));
    case "overflow":
      return true;
    case "test":
      return false;
  }
}
