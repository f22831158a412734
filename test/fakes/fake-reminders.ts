import type { Reminder } from "@/domain/reminder";
import type { ExactAlarmStatus, ReminderResponse, Reminders } from "@/services/reminders";

import type { FakePermissions } from "./fake-permissions";

const MAX_PENDING_COUNT = 64;

type ReminderCall = { method: keyof Reminders; id?: string };

export function createFakeReminders(permissions: FakePermissions, initialPending: Reminder[] = []) {
  const pending = new Map(initialPending.map((reminder) => [reminder.id, reminder]));
  const delivered = new Map<string, Reminder>();
  const calls: ReminderCall[] = [];
  const state = {
    exactAlarmStatus: "granted" as ExactAlarmStatus,
    /** How long after `fireAt` a reminder stays pending, as an inexact Android alarm does. */
    deliveryDelayMs: 0,
    /** A call rejects, without effect, when this returns true. */
    shouldFail: (() => false) as (call: ReminderCall) => boolean,
  };
  let responseListener: ((response: ReminderResponse) => void) | undefined;
  let launchResponse: ReminderResponse | undefined;

  function deliver(reminder: Reminder): void {
    pending.delete(reminder.id);
    if (permissions.statuses.notifications === "granted") delivered.set(reminder.id, reminder);
  }

  function deliverDueReminders(): void {
    for (const reminder of pending.values())
      if (Date.parse(reminder.fireAt) + state.deliveryDelayMs <= Date.now()) deliver(reminder);
  }

  function listReminders(reminders: Map<string, Reminder>): Reminder[] {
    deliverDueReminders();
    return [...reminders.values()].sort(
      (left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt),
    );
  }

  async function runCall<Result>(call: ReminderCall, run: () => Result): Promise<Result> {
    calls.push(call);
    await Promise.resolve();
    if (state.shouldFail(call)) throw new Error(`Simulated failure of ${call.method}`);
    return run();
  }

  function schedule(reminder: Reminder): Promise<string> {
    return runCall({ method: "schedule", id: reminder.id }, () => {
      if (Date.parse(reminder.fireAt) <= Date.now())
        throw new RangeError(`fireAt ${reminder.fireAt} is in the past`);
      deliverDueReminders();
      // iOS drops the excess without an error.
      if (pending.has(reminder.id) || pending.size < MAX_PENDING_COUNT)
        pending.set(reminder.id, reminder);
      return reminder.id;
    });
  }

  function removePending(ids: Iterable<string>): void {
    deliverDueReminders();
    for (const id of ids) pending.delete(id);
  }

  const reminders: Reminders = {
    configure: () => runCall({ method: "configure" }, () => {}),
    schedule,
    cancel: (id) => runCall({ method: "cancel", id }, () => removePending([id])),
    async rebuildAll(plannedReminders) {
      await runCall({ method: "rebuildAll" }, () => removePending(pending.keys()));
      await Promise.all(plannedReminders.map(schedule));
    },
    getPendingReminders: () =>
      runCall({ method: "getPendingReminders" }, () => listReminders(pending)),
    getDeliveredReminders: () =>
      runCall({ method: "getDeliveredReminders" }, () => listReminders(delivered)),
    dismiss: (id) => runCall({ method: "dismiss", id }, () => void delivered.delete(id)),
    getPermissionStatus: () =>
      runCall({ method: "getPermissionStatus" }, () => permissions.statuses.notifications),
    requestPermission: async () =>
      await runCall({ method: "requestPermission" }, () => permissions.request("notifications")),
    getExactAlarmStatus: () =>
      runCall({ method: "getExactAlarmStatus" }, () => state.exactAlarmStatus),
    requestExactAlarms: () =>
      runCall({ method: "requestExactAlarms" }, () => void (state.exactAlarmStatus = "granted")),
    subscribeToResponses(listener) {
      const response = launchResponse;
      launchResponse = undefined;
      responseListener = listener;
      if (response) listener(response);
      return () => (responseListener = undefined);
    },
  };

  return {
    ...reminders,
    state,
    calls,
    /** Soonest first. */
    listPending: () => listReminders(pending),
    /** Oldest first. */
    listDelivered: () => listReminders(delivered),
    /** Delivers `reminder` ahead of its time. */
    deliver,
    /** Loses every pending reminder, as a force-stop does. */
    clearPending: () => pending.clear(),
    /** Taps a delivered notification. While the app is closed, the response awaits the launch. */
    respond(reminder: Reminder, action: ReminderResponse["action"] = "open") {
      delivered.delete(reminder.id);
      if (responseListener) responseListener({ reminder, action });
      else launchResponse = { reminder, action };
    },
  };
}
