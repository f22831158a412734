import type { Reminder } from "@/domain/reminder";

import type { PermissionStatus } from "./permission-status";

export interface Reminders {
  /** Replaces any pending reminder with the same id, and resolves with that id. */
  schedule(reminder: Reminder): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  getPendingReminders(): Promise<Reminder[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
}
