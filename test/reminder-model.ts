/** The reminder rules restated without any code from `src`, as the oracle of the property test. */

export type ModelAnimal = {
  intervalDays: number | undefined;
  feedTime: string;
  remindersOn: boolean;
  isActive: boolean;
  /** Days are counted from 1 January 2027, which is day 1. */
  firstFeedDay: number;
  lastFeeding?: { day: number; refused: boolean };
  pausedUntilDay?: number;
  expectedLayDay?: number;
};

type ExpectedReminder = { kind: string; fireAt: number; animalIds: string[] };

function getDayInstant(day: number, time: string): number {
  const [hours, minutes] = time.split(":").map(Number);
  return new Date(2027, 0, day, hours, minutes).getTime();
}

export function getCurrentDay(): number {
  const now = new Date();
  const date = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
  return (date - Date.UTC(2027, 0, 0)) / 86_400_000;
}

export function formatDay(day: number): string {
  return new Date(Date.UTC(2027, 0, day)).toISOString().slice(0, 10);
}

export function getFirstFeedDay(feedTime: string): number {
  const today = getCurrentDay();
  return getDayInstant(today, feedTime) > Date.now() ? today : today + 1;
}

function getDueDay(animal: ModelAnimal): number | undefined {
  const { intervalDays, lastFeeding } = animal;
  if (!animal.isActive || !animal.remindersOn || intervalDays === undefined) return undefined;
  const dueDay = lastFeeding
    ? lastFeeding.day + (lastFeeding.refused ? 1 : intervalDays)
    : animal.firstFeedDay;
  return Math.max(dueDay, animal.pausedUntilDay ?? 0);
}

/** Soonest first; in one minute, feeding precedes breeding. */
export function getExpectedReminders(animalsById: Map<string, ModelAnimal>): ExpectedReminder[] {
  const reminders: ExpectedReminder[] = [];

  function addAnimal(kind: string, fireAt: number, animalId: string): void {
    if (fireAt <= Date.now()) return;
    const existing = reminders.find((other) => other.kind === kind && other.fireAt === fireAt);
    if (existing) existing.animalIds = [...existing.animalIds, animalId].sort();
    else reminders.push({ kind, fireAt, animalIds: [animalId] });
  }

  for (const [animalId, animal] of animalsById) {
    const dueDay = getDueDay(animal);
    if (dueDay !== undefined)
      addAnimal("feeding", getDayInstant(dueDay, animal.feedTime), animalId);
    if (!animal.isActive || animal.expectedLayDay === undefined) continue;
    addAnimal("breeding", getDayInstant(animal.expectedLayDay - 3, "18:00"), animalId);
    addAnimal("breeding", getDayInstant(animal.expectedLayDay, "18:00"), animalId);
  }

  reminders.sort(compareReminders);
  const omitted = reminders[60];
  if (!omitted) return reminders;
  const overflow = { kind: "overflow", fireAt: omitted.fireAt, animalIds: [] };
  return [...reminders.slice(0, 60), overflow].sort(compareReminders);
}

export function compareReminders(left: ExpectedReminder, right: ExpectedReminder): number {
  const kinds = ["feeding", "breeding", "overflow"];
  return left.fireAt - right.fireAt || kinds.indexOf(left.kind) - kinds.indexOf(right.kind);
}
