import { z } from "zod";

import { toTimestamp } from "./dates";

export const reminderSchema = z.object({
  /** Scheduling a reminder replaces the pending one with the same id. */
  id: z.string(),
  kind: z.enum(["feeding", "breeding", "overflow", "test"]),
  /** From `toISOString`, so string order is time order. */
  fireAt: z.iso.datetime(),
  animalIds: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  /** The route that a tap opens. */
  url: z.string(),
});

/** One local notification. */
export type Reminder = z.infer<typeof reminderSchema>;

/** Returns `kind` with the local date and time of `fireAt`: "feeding-2027-01-17T18:00". */
export function createReminderId(kind: "feeding" | "breeding", fireAt: string): string {
  return `${kind}-${toTimestamp(new Date(fireAt)).slice(0, 16)}`;
}

/** Returns whether the notification has the Ate and Refused buttons. */
export function hasFeedingActions(reminder: Reminder): boolean {
  return reminder.kind === "feeding" && reminder.animalIds.length === 1;
}

export function areRemindersEqual(left: Reminder, right: Reminder): boolean {
  return left === right || serializeReminder(left) === serializeReminder(right);
}

function serializeReminder({ id, fireAt, animalIds, title, body, url }: Reminder): string {
  return JSON.stringify([id, fireAt, animalIds, title, body, url]);
}
