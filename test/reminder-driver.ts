import { createFormatter } from "@/i18n/formatter";
import { createReminderSynchronizer } from "@/state/reminders/reminder-synchronizer";
import { createStore } from "@/state/store";
import type { Transaction } from "@/state/transaction";

import { buildAnimal } from "./builders";
import type { FakeServices } from "./fakes/fake-services";

/** Launches the store and the reminder synchronizer without screens, and awaits the first run. */
export async function launchReminders(services: FakeServices) {
  const store = createStore(services);
  const formatter = createFormatter(services.device.getLocale());
  const synchronizer = createReminderSynchronizer(store, formatter);
  const stop = synchronizer.start();
  await synchronizer.waitUntilIdle();
  return {
    store,
    synchronizer,
    stop,
    async commit(transaction: Transaction) {
      store.commitTransaction(transaction);
      await synchronizer.waitUntilIdle();
    },
    /** Returns the app to the foreground, at the local time `now` if given. */
    async enterForeground(now?: string) {
      if (now) jest.setSystemTime(new Date(now));
      services.device.enterForeground();
      await synchronizer.waitUntilIdle();
    },
  };
}

/** Returns animals that are due on 11 January, one each minute from 12:00. */
export function buildStaggeredAnimals(animalCount: number) {
  return Array.from({ length: animalCount }, (_, index) =>
    buildAnimal({
      name: `Tub ${index + 1}`,
      firstFeedDate: "2027-01-11",
      feedTime: new Date(Date.UTC(2027, 0, 11, 12, index)).toISOString().slice(11, 16),
    }),
  );
}

/** Returns the schedule and cancel calls made so far, such as "cancel feeding-2027-01-10T18:00". */
export function listSchedulingCalls(services: FakeServices): string[] {
  return services.reminders.calls
    .filter(({ method }) => method === "schedule" || method === "cancel")
    .map(({ method, id }) => `${method} ${id}`);
}

export function listPendingIds(services: FakeServices): string[] {
  return services.reminders.listPending().map(({ id }) => id);
}
