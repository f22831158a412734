import type { FakePermissions } from "@test/fakes/fake-permissions";
import { createFakeReminders } from "@test/fakes/fake-reminders";

import type { Reminder } from "@/domain/reminder";

const STORAGE_KEY = "mossback-reminders";

/** Keeps the notifications across a reload, as a phone does while the app is closed. */
export function createBrowserReminders(permissions: FakePermissions) {
  const storedReminders: Reminder[] = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]");
  const reminders = createFakeReminders(permissions, storedReminders);
  window.addEventListener("pagehide", () =>
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify([...reminders.listDelivered(), ...reminders.listPending()]),
    ),
  );
  return reminders;
}
