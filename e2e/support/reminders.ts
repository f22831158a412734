import { expect, type Page } from "@playwright/test";

import type { Reminder } from "@/domain/reminder";

import { getPendingReminders } from "./preview";

/** Waits until the pending reminders, soonest first, match `expected`. */
export async function assertPendingReminders(page: Page, expected: Partial<Reminder>[]) {
  await expect.poll(() => getPendingReminders(page)).toMatchObject(expected);
}
