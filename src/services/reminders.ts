import type { Reminder } from "@/domain/reminder";

import type { Unsubscribe } from "./device";
import type { PermissionStatus } from "./permission-status";

/** Only Android has this permission. Without it, a notification can be an hour late. */
export type ExactAlarmStatus = "granted" | "denied" | "notRequired";

/** A tap on a notification ("open") or on one of its buttons. */
export type ReminderResponse = { reminder: Reminder; action: "open" | "ate" | "refused" };

export interface Reminders {
  /** Registers the notification channel and buttons. Idempotent; shows no prompt. */
  configure(): Promise<void>;
  /** Replaces any pending reminder with the same id, and resolves with that id. */
  schedule(reminder: Reminder): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  /** Cancels every pending reminder, then schedules `reminders`. */
  rebuildAll(reminders: readonly Reminder[]): Promise<void>;
  getPendingReminders(): Promise<Reminder[]>;
  /** Resolves with the reminders that the notification center shows. */
  getDeliveredReminders(): Promise<Reminder[]>;
  dismiss(notificationId: string): Promise<void>;
  /** "undetermined" while the system can still show its prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getExactAlarmStatus(): Promise<ExactAlarmStatus>;
  /** Opens the system screen for exact alarms, and resolves on return. */
  requestExactAlarms(): Promise<void>;
  /** Calls `listener` once per response, including the one that launched the app. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe;
}
