import { createFormatter, type Formatter } from "@/i18n/formatter";
import type { Unsubscribe } from "@/services/device";
import type { HeadlessServices } from "@/services/services";

import { createClock, type Clock } from "./clock";
import { removeOrphanedPhotos } from "./photo-cleanup";
import {
  createReminderSynchronizer,
  type ReminderSynchronizer,
} from "./reminders/reminder-synchronizer";
import { createStore, type Store } from "./store";
import { startWidgetSynchronizer } from "./widget-synchronizer";

/** The state of one launch. */
export type Runtime = {
  store: Store;
  clock: Clock;
  formatter: Formatter;
  reminderSynchronizer: ReminderSynchronizer;
  /** Starts the background work and returns the function that stops it. */
  start(): Unsubscribe;
};

/** @throws StorageLoadError */
export function createRuntime(services: HeadlessServices): Runtime {
  const store = createStore(services);
  const clock = createClock(services.device);
  const formatter = createFormatter(services.device.getLocale());
  const reminderSynchronizer = createReminderSynchronizer(store, formatter);

  function start(): Unsubscribe {
    const stopFunctions = [
      clock.start(),
      reminderSynchronizer.start(),
      startWidgetSynchronizer(store, formatter),
    ];
    void removeOrphanedPhotos(store);
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { store, clock, formatter, reminderSynchronizer, start };
}
