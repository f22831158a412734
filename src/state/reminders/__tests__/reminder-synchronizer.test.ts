import { buildAnimal, buildFeeding } from "@test/builders";
import {
  buildStaggeredAnimals,
  launchReminders,
  listPendingIds,
  listSchedulingCalls,
} from "@test/reminder-driver";
import { seedServices } from "@test/seed-services";

import { createTestReminder } from "../create-reminder";

const TODAY_ID = "feeding-2027-01-10T18:00";
const NEXT_WEEK_ID = "feeding-2027-01-17T18:00";
const STAGGERED_IDS = ["00", "01", "02"].map((minute) => `feeding-2027-01-11T12:${minute}`);

const juno = buildAnimal();

describe("launch and foreground", () => {
  it("restores each reminder once after the system lost them", async () => {
    const services = seedServices({ savedAnimals: buildStaggeredAnimals(3) });
    (await launchReminders(services)).stop();
    services.reminders.clearPending();

    await launchReminders(services);

    expect(listPendingIds(services)).toEqual(STAGGERED_IDS);
  });

  it("schedules a listed reminder again without cancelling it", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    const app = await launchReminders(services);
    services.reminders.calls.length = 0;

    await app.enterForeground();

    expect(listSchedulingCalls(services)).toEqual([`schedule ${TODAY_ID}`]);
  });

  it("cancels a pending reminder that is not in the plan", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    const app = await launchReminders(services);
    app.stop();
    await app.commit({ removedAnimals: [juno] });

    await launchReminders(services);

    expect(listPendingIds(services)).toEqual([]);
  });

  it("keeps a pending test reminder", async () => {
    const services = seedServices();
    await services.reminders.schedule(createTestReminder(new Date()));

    await launchReminders(services);

    expect(listPendingIds(services)).toEqual(["test"]);
  });

  it("writes nothing when no notificationId changes", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    (await launchReminders(services)).stop();
    const writtenCount = services.storage.getWrittenCharacterCount();

    await launchReminders(services);

    expect(services.storage.getWrittenCharacterCount()).toBe(writtenCount);
  });

  it("writes nothing from a run that outlives its launch", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    const app = await launchReminders(services);
    app.store.commitTransaction({ savedEvents: [buildFeeding(juno)] });
    const writtenCount = services.storage.getWrittenCharacterCount();

    await Promise.resolve().then(app.stop);
    await app.synchronizer.waitUntilIdle();

    expect(listPendingIds(services)).toEqual([NEXT_WEEK_ID]);
    expect(services.storage.getWrittenCharacterCount()).toBe(writtenCount);
  });

  it("applies a commit that arrives during a run", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    const app = await launchReminders(services);
    services.device.enterForeground();
    await Promise.resolve();

    await app.commit({ savedEvents: [buildFeeding(juno)] });

    expect(listPendingIds(services)).toEqual([NEXT_WEEK_ID]);
    expect(app.store.getCollection().animals).toMatchObject([{ notificationId: NEXT_WEEK_ID }]);
  });
});

describe("a reminder that is coming due", () => {
  async function launchWithLateAlarms() {
    const services = seedServices({ savedAnimals: [juno] });
    services.reminders.state.deliveryDelayMs = Infinity;
    const app = await launchReminders(services);
    services.reminders.calls.length = 0;
    return { services, app };
  }

  it.each(["17:59:59", "18:00:00", "18:40:00"])("is left alone at %s", async (time) => {
    const { services, app } = await launchWithLateAlarms();

    await app.enterForeground(`2027-01-10T${time}`);

    expect(listSchedulingCalls(services)).toEqual([]);
  });

  it("is cancelled once its animal is fed", async () => {
    const { services, app } = await launchWithLateAlarms();
    await app.enterForeground("2027-01-10T18:10");

    await app.commit({ savedEvents: [buildFeeding(juno)] });

    expect(listPendingIds(services)).toEqual([NEXT_WEEK_ID]);
  });

  it("is cancelled when it is still listed a day later", async () => {
    const { services, app } = await launchWithLateAlarms();

    await app.enterForeground("2027-01-11T18:10");

    expect(listPendingIds(services)).toEqual([]);
  });
});

describe("failures", () => {
  it("schedules the others when one call fails, and logs it", async () => {
    const services = seedServices();
    const app = await launchReminders(services);
    services.reminders.state.shouldFail = ({ id }) => id === STAGGERED_IDS[0];

    await app.commit({ savedAnimals: buildStaggeredAnimals(3) });

    expect(listPendingIds(services)).toEqual(STAGGERED_IDS.slice(1));
    expect(app.store.getCollection().animals.map(({ notificationId }) => notificationId)).toEqual([
      undefined,
      ...STAGGERED_IDS.slice(1),
    ]);
    expect(services.logger.entries).toMatchObject([
      { message: `Reminder call failed: schedule ${STAGGERED_IDS[0]}` },
    ]);
  });

  it("keeps the pending reminders when every call fails", async () => {
    const services = seedServices({ savedAnimals: buildStaggeredAnimals(3) });
    const app = await launchReminders(services);
    services.reminders.state.shouldFail = () => true;

    await app.enterForeground();

    expect(listPendingIds(services)).toEqual(STAGGERED_IDS);
  });

  it.each(["configure", "getPermissionStatus", "getPendingReminders"])(
    "still schedules when %s fails",
    async (failingMethod) => {
      const services = seedServices({ savedAnimals: [juno] });
      services.reminders.state.shouldFail = ({ method }) => method === failingMethod;

      const app = await launchReminders(services);

      expect(listPendingIds(services)).toEqual([TODAY_ID]);
      expect(app.synchronizer.getStatus().hasFailure).toBe(true);
    },
  );

  it("retries on the next foreground", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    services.reminders.state.shouldFail = () => true;
    const app = await launchReminders(services);
    services.reminders.state.shouldFail = () => false;

    await app.enterForeground();

    expect(listPendingIds(services)).toEqual([TODAY_ID]);
    expect(app.synchronizer.getStatus().hasFailure).toBe(false);
  });

  it("schedules and logs when notificationId cannot be stored", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    services.storage.failAfterWrites(0);

    await launchReminders(services);

    expect(listPendingIds(services)).toEqual([TODAY_ID]);
    expect(services.logger.entries).toMatchObject([{ message: "Failed to store notificationId" }]);
  });
});

describe("rebuildAll", () => {
  it("cancels everything and schedules each reminder once", async () => {
    const services = seedServices({ savedAnimals: [juno] });
    const app = await launchReminders(services);
    await services.reminders.schedule(createTestReminder(new Date()));
    services.reminders.calls.length = 0;

    await app.synchronizer.rebuildAll();

    expect(listPendingIds(services)).toEqual([TODAY_ID]);
    expect(listSchedulingCalls(services)).toEqual([`schedule ${TODAY_ID}`]);
  });

  it("schedules the plan when cancelling everything fails", async () => {
    const services = seedServices();
    const app = await launchReminders(services);
    services.reminders.state.shouldFail = ({ method }) => method === "rebuildAll";
    app.store.commitTransaction({ savedAnimals: [juno] });

    await app.synchronizer.rebuildAll();

    expect(listPendingIds(services)).toEqual([TODAY_ID]);
  });
});
