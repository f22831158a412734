import type { Collection } from "@/domain/collection";
import type { Reminder } from "@/domain/reminder";
import { planReminders, type PlanEntry } from "@/domain/reminder-plan";
import type { Formatter } from "@/i18n/formatter";

import { createReminder } from "./create-reminder";

type CacheEntry = { inputs: unknown[]; reminder: Reminder };

/** Returns the values that the texts of `entry` depend on. Unchanged records keep their identity. */
function getTextInputs(entry: PlanEntry): unknown[] {
  switch (entry.kind) {
    case "feeding":
      return entry.animals;
    case "breeding":
      return entry.notices.flatMap(({ animal, kind, leadDays }) => [animal, kind, leadDays]);
    case "overflow":
      return [entry.omittedKind];
  }
}

function areInputsEqual(left: unknown[], right: unknown[]): boolean {
  return left.length === right.length && left.every((value, index) => value === right[index]);
}

/**
 * Returns a function that plans the reminders of a collection. It reuses the texts of its previous
 * call, because translating 60 reminders after each commit exceeds a frame.
 */
export function createReminderPlanner(formatter: Formatter) {
  let cache = new Map<string, CacheEntry>();

  return function getPlannedReminders(collection: Collection, now: Date): Reminder[] {
    const previousCache = cache;
    cache = new Map();
    return planReminders(collection, now).map((entry) => {
      const key = entry.kind + entry.fireAt;
      const inputs = getTextInputs(entry);
      const cached = previousCache.get(key);
      const reminder =
        cached && areInputsEqual(cached.inputs, inputs)
          ? cached.reminder
          : createReminder(entry, formatter);
      cache.set(key, { inputs, reminder });
      return reminder;
    });
  };
}
