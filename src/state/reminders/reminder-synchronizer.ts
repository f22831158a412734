import { ObservableHint, observablePrimitive } from "@legendapp/state";

import type { Reminder } from "@/domain/reminder";
import type { Formatter } from "@/i18n/formatter";
import type { Unsubscribe } from "@/services/device";
import type { PermissionStatus } from "@/services/permission-status";
import type { ExactAlarmStatus } from "@/services/reminders";

import type { Store } from "../store";
import { createReminderPlanner } from "./reminder-planner";
import { createReminderScheduler, type AttemptCall } from "./reminder-scheduler";
import { saveNotificationIds } from "./save-notification-ids";

/** The outcome of the latest run. A status is undefined while it is unknown. */
type ReminderStatus = {
  permission?: PermissionStatus;
  exactAlarms?: ExactAlarmStatus;
  hasPlan: boolean;
  hasFailure: boolean;
  /** Soonest first. */
  scheduled: readonly Reminder[];
};

export type ReminderSynchronizer = {
  /** Inside a `useValue` selector, subscribes to every run. */
  getStatus(): ReminderStatus;
  /** Synchronizes now, after every commit and on foreground, until the result is called. */
  start(): Unsubscribe;
  /** Reads the system's state again and schedules every planned reminder again. */
  refresh(): Promise<void>;
  /** Cancels every pending reminder and schedules the plan, asking for permission if it has any. */
  rebuildAll(): Promise<void>;
  requestPermission(): Promise<void>;
  waitUntilIdle(): Promise<void>;
};

/** The reasons for a run. Requests that arrive during a run share the next one. */
type Trigger = "commit" | "refresh" | "rebuild" | "permissionRequest";

export function createReminderSynchronizer(
  store: Store,
  formatter: Formatter,
): ReminderSynchronizer {
  const { reminders, device, logger } = store.services;
  const status$ = observablePrimitive<ReminderStatus>(
    ObservableHint.opaque({ hasPlan: false, hasFailure: false, scheduled: [] }),
  );
  const queuedTriggers = new Set<Trigger>();
  let lastRun = Promise.resolve();
  let hasFailure = false;
  let isStopped = false;
  let isSavingIds = false;

  const attemptCall: AttemptCall = async (description, call) => {
    try {
      return await call();
    } catch (error) {
      logger.logError(`Reminder call failed: ${description}`, error);
      hasFailure = true;
      return undefined;
    }
  };
  const getPlannedReminders = createReminderPlanner(formatter);
  const scheduler = createReminderScheduler(reminders, attemptCall);

  async function readSystemStatus(): Promise<Pick<ReminderStatus, "permission" | "exactAlarms">> {
    await attemptCall("configure", reminders.configure);
    return {
      permission: await attemptCall("getPermissionStatus", reminders.getPermissionStatus),
      exactAlarms: await attemptCall("getExactAlarmStatus", reminders.getExactAlarmStatus),
    };
  }

  function saveIds(scheduled: readonly Reminder[]): void {
    isSavingIds = true;
    try {
      saveNotificationIds(store, scheduled);
    } catch (error) {
      logger.logError("Failed to store notificationId", error);
    }
    isSavingIds = false;
  }

  async function synchronize(triggers: Set<Trigger>): Promise<void> {
    const previous = status$.peek();
    const isRebuild = triggers.has("rebuild");
    // After a failure the copy of the pending list is unreliable.
    const isFullRun = previous.hasFailure || triggers.has("refresh");
    hasFailure = false;

    const collection = store.getCollection();
    const plan = getPlannedReminders(collection, new Date());
    const hasPlan = plan.length > 0;
    let { permission, exactAlarms } = isFullRun ? await readSystemStatus() : previous;

    const isFirstReminder = hasPlan && (isRebuild || (triggers.has("commit") && !previous.hasPlan));
    if (permission === "undetermined" && (isFirstReminder || triggers.has("permissionRequest")))
      permission =
        (await attemptCall("requestPermission", reminders.requestPermission)) ?? permission;
    // An unknown permission must not cost a reminder.
    const canSchedule = permission === "granted" || permission === undefined;

    if (isRebuild)
      await attemptCall("rebuildAll", () => reminders.rebuildAll(canSchedule ? plan : []));
    if (isFullRun) await scheduler.loadPending();
    // Cancelling first keeps the list below the system's limit.
    await scheduler.cancelUnplanned(plan, collection);
    if (canSchedule) {
      // Android still lists the alarms that a force-stop removed, so a full run trusts no entry.
      if (isFullRun && (!isRebuild || hasFailure)) await scheduler.scheduleAll(plan);
      else await scheduler.scheduleChanged(plan);
    }
    await scheduler.dismissObsolete(collection);

    const scheduled = scheduler.getScheduled(plan);
    // The store of a stopped runtime is stale, and a commit would overwrite newer records.
    if (!isStopped) saveIds(scheduled);
    status$.set(ObservableHint.opaque({ permission, exactAlarms, hasPlan, hasFailure, scheduled }));
  }

  async function runQueuedTriggers(): Promise<void> {
    const triggers = new Set(queuedTriggers);
    queuedTriggers.clear();
    if (isStopped) return;
    try {
      await synchronize(triggers);
    } catch (error) {
      logger.logError("Reminder synchronization failed", error);
      status$.set(ObservableHint.opaque({ ...status$.peek(), hasFailure: true }));
    }
  }

  function requestRun(...triggers: Trigger[]): Promise<void> {
    if (queuedTriggers.size === 0) lastRun = lastRun.then(runQueuedTriggers);
    for (const trigger of triggers) queuedTriggers.add(trigger);
    return lastRun;
  }

  function start(): Unsubscribe {
    isStopped = false;
    const unsubscribeFromStore = store.subscribe(() => {
      if (!isSavingIds) void requestRun("commit");
    });
    const unsubscribeFromForeground = device.subscribeToForeground(() => requestRun("refresh"));
    void requestRun("refresh");
    return () => {
      isStopped = true;
      unsubscribeFromStore();
      unsubscribeFromForeground();
    };
  }

  async function waitUntilIdle(): Promise<void> {
    const awaitedRun = lastRun;
    await awaitedRun;
    if (awaitedRun !== lastRun) await waitUntilIdle();
  }

  return {
    getStatus: () => status$.get(),
    start,
    refresh: () => requestRun("refresh"),
    rebuildAll: () => requestRun("refresh", "rebuild"),
    requestPermission: () => requestRun("refresh", "permissionRequest"),
    waitUntilIdle,
  };
}
