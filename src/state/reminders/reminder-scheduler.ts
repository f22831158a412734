import { indexById, type Collection } from "@/domain/collection";
import { DAY_MS } from "@/domain/dates";
import { areRemindersEqual, type Reminder } from "@/domain/reminder";
import { isReminderObsolete } from "@/domain/reminder-plan";
import type { Reminders } from "@/services/reminders";

/** Android can defer the alarm of a rarely used app by a day. */
const MAX_DELIVERY_DELAY_MS = DAY_MS;
/** A replacement that reaches Android after `fireAt` cancels the pending notification. */
const MIN_REPLACEMENT_LEAD_MS = 2000;

/** Runs `call`. Logs a rejection under `description` and resolves with undefined instead. */
export type AttemptCall = <Result>(
  description: string,
  call: () => Promise<Result>,
) => Promise<Result | undefined>;

function isAwaitingDelivery(reminder: Reminder, collection: Collection, now: Date): boolean {
  const delayMs = now.getTime() - Date.parse(reminder.fireAt);
  return (
    delayMs >= 0 &&
    delayMs < MAX_DELIVERY_DELAY_MS &&
    !isReminderObsolete(reminder, collection, now)
  );
}

/** Keeps a copy of the system's pending list, and makes the calls that turn it into a plan. */
export function createReminderScheduler(reminders: Reminders, attemptCall: AttemptCall) {
  let pendingById = new Map<string, Reminder>();

  async function loadPending(): Promise<void> {
    const pending = await attemptCall("getPendingReminders", reminders.getPendingReminders);
    if (pending) pendingById = indexById(pending.filter(({ kind }) => kind !== "test"));
  }

  async function cancelUnplanned(plan: Reminder[], collection: Collection): Promise<void> {
    const plannedIds = new Set(plan.map(({ id }) => id));
    for (const [id, reminder] of pendingById) {
      if (plannedIds.has(id) || isAwaitingDelivery(reminder, collection, new Date())) continue;
      await attemptCall(`cancel ${id}`, async () => {
        await reminders.cancel(id);
        pendingById.delete(id);
      });
    }
  }

  async function scheduleAll(plan: Reminder[]): Promise<void> {
    for (const reminder of plan) {
      const minLeadMs = pendingById.has(reminder.id) ? MIN_REPLACEMENT_LEAD_MS : 0;
      if (Date.parse(reminder.fireAt) - Date.now() <= minLeadMs) continue;
      await attemptCall(`schedule ${reminder.id}`, async () => {
        await reminders.schedule(reminder);
        pendingById.set(reminder.id, reminder);
      });
    }
  }

  function scheduleChanged(plan: Reminder[]): Promise<void> {
    return scheduleAll(
      plan.filter((reminder) => {
        const pending = pendingById.get(reminder.id);
        return !pending || !areRemindersEqual(pending, reminder);
      }),
    );
  }

  async function dismissObsolete(collection: Collection): Promise<void> {
    const delivered = await attemptCall("getDeliveredReminders", reminders.getDeliveredReminders);
    for (const reminder of delivered ?? []) {
      if (isReminderObsolete(reminder, collection, new Date()))
        await attemptCall(`dismiss ${reminder.id}`, () => reminders.dismiss(reminder.id));
    }
  }

  /** Returns the pending counterpart of each reminder in `plan` that has one. */
  function getScheduled(plan: Reminder[]): Reminder[] {
    return plan.flatMap(({ id }) => pendingById.get(id) ?? []);
  }

  return {
    loadPending,
    cancelUnplanned,
    scheduleAll,
    scheduleChanged,
    dismissObsolete,
    getScheduled,
  };
}
