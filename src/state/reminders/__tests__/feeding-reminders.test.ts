import { buildAnimal, buildFeeding } from "@test/builders";
import {
  buildStaggeredAnimals,
  launchReminders,
  listPendingIds,
  listSchedulingCalls,
} from "@test/reminder-driver";
import { seedServices } from "@test/seed-services";

import { toTimestamp } from "@/domain/dates";
import { logDueFeedings } from "@/state/commands/feeding-commands";

async function getPendingAfterLaunch(records: Parameters<typeof seedServices>[0]) {
  const services = seedServices(records);
  await launchReminders(services);
  return services.reminders.listPending();
}

describe("content", () => {
  it("names one animal and its last food, and opens it", async () => {
    const mango = buildAnimal({ name: "Mango" });
    const feeding = buildFeeding(mango, { foodType: "crickets", quantity: 6 });

    expect(await getPendingAfterLaunch({ savedAnimals: [mango], savedEvents: [feeding] })).toEqual([
      {
        id: "feeding-2027-01-17T18:00",
        kind: "feeding",
        fireAt: new Date("2027-01-17T18:00").toISOString(),
        animalIds: [mango.id],
        title: "Time to feed Mango",
        body: "Last meal: 6 crickets",
        url: `/animal/${mango.id}`,
      },
    ]);
  });

  it.each([
    [["Pip", "Juno"], "2 animals are due", "Juno and Pip"],
    [["Pip", "Juno", "Indigo"], "3 animals are due", "Indigo, Juno and Pip"],
    [["Tub 10", "Tub 2", "Pip", "Juno"], "4 animals are due", "Juno, Pip, Tub 2 and 1 more"],
  ])("merges %j, due in the same minute", async (names, title, body) => {
    const savedAnimals = names.map((name) => buildAnimal({ name }));

    expect(await getPendingAfterLaunch({ savedAnimals })).toMatchObject([
      { title, body, url: "/feeding", animalIds: savedAnimals.map(({ id }) => id) },
    ]);
  });

  it("follows a rename", async () => {
    const juno = buildAnimal();
    const services = seedServices({ savedAnimals: [juno] });
    const app = await launchReminders(services);

    await app.commit({ savedAnimals: [{ ...juno, name: "Hera" }] });

    expect(services.reminders.listPending()).toMatchObject([{ title: "Time to feed Hera" }]);
  });
});

describe("timing", () => {
  it.each([
    { remindersOn: false },
    { feedIntervalDays: undefined },
    { status: "sold" },
    { status: "deceased" },
    { firstFeedDate: "2027-01-01" },
  ] as const)("schedules nothing for an animal with %o", async (fields) => {
    expect(await getPendingAfterLaunch({ savedAnimals: [buildAnimal(fields)] })).toEqual([]);
  });

  it("schedules a 365-day interval", async () => {
    const animal = buildAnimal({ feedIntervalDays: 365 });
    const records = { savedAnimals: [animal], savedEvents: [buildFeeding(animal)] };

    expect(await getPendingAfterLaunch(records)).toMatchObject([
      { id: "feeding-2028-01-10T18:00" },
    ]);
  });

  it("schedules one notification at the end of a pause", async () => {
    const savedAnimals = [buildAnimal({ pausedUntil: "2027-03-01" })];

    expect(await getPendingAfterLaunch({ savedAnimals })).toMatchObject([
      { id: "feeding-2027-03-01T18:00" },
    ]);
  });

  it.each([
    ["keeps 18:00 across daylight saving", 7, "18:00", "03-21", "2027-03-28T16:00:00.000Z"],
    ["moves a skipped 02:30 to 03:30", 1, "02:30", "03-27", "2027-03-28T01:30:00.000Z"],
    ["fires a repeated 02:30 once", 1, "02:30", "10-30", "2027-10-31T00:30:00.000Z"],
  ])("%s in Berlin", async (_, feedIntervalDays, feedTime, fedOn, fireAt) => {
    jest.setSystemTime(new Date(`2027-${fedOn}T10:00`));
    const animal = buildAnimal({ feedIntervalDays, feedTime });
    const savedEvents = [buildFeeding(animal, { occurredAt: toTimestamp(new Date()) })];

    expect(await getPendingAfterLaunch({ savedAnimals: [animal], savedEvents })).toMatchObject([
      { fireAt },
    ]);
  });

  it("merges a skipped 02:30 with 03:30", async () => {
    const savedAnimals = ["02:30", "03:30"].map((feedTime) =>
      buildAnimal({ feedTime, firstFeedDate: "2027-03-28" }),
    );

    expect(await getPendingAfterLaunch({ savedAnimals })).toMatchObject([
      { id: "feeding-2027-03-28T03:30", title: "2 animals are due" },
    ]);
  });

  it("reminds at local time after a feeding logged in New York", async () => {
    const animal = buildAnimal();
    const savedEvents = [buildFeeding(animal, { occurredAt: "2027-01-10T21:00:00-05:00" })];

    expect(await getPendingAfterLaunch({ savedAnimals: [animal], savedEvents })).toMatchObject([
      { fireAt: "2027-01-17T17:00:00.000Z" },
    ]);
  });
});

describe("more than 60 due times", () => {
  it("keeps the soonest 60 and an overflow notice at the time of the next", async () => {
    const savedAnimals = buildStaggeredAnimals(70);

    const pending = await getPendingAfterLaunch({ savedAnimals });

    expect(pending.slice(0, 60).map(({ animalIds }) => animalIds)).toEqual(
      savedAnimals.slice(0, 60).map(({ id }) => [id]),
    );
    expect(pending.slice(60)).toMatchObject([
      { kind: "overflow", fireAt: new Date("2027-01-11T13:00").toISOString(), url: "/feeding" },
    ]);
  });

  it("schedules the rest on the next foreground", async () => {
    const services = seedServices({ savedAnimals: buildStaggeredAnimals(70) });
    const app = await launchReminders(services);

    await app.enterForeground("2027-01-11T12:30:30");

    expect(listPendingIds(services)).toHaveLength(39);
    expect(listPendingIds(services).at(-1)).toBe("feeding-2027-01-11T13:09");
  });
});

describe("after an edit", () => {
  it("touches only the affected notifications", async () => {
    const juno = buildAnimal();
    const services = seedServices({ savedAnimals: [juno, ...buildStaggeredAnimals(5)] });
    const app = await launchReminders(services);
    services.reminders.calls.length = 0;

    await app.commit({ savedEvents: [buildFeeding(juno)] });

    expect(listSchedulingCalls(services)).toEqual([
      "cancel feeding-2027-01-10T18:00",
      "schedule feeding-2027-01-17T18:00",
    ]);
  });

  it("stores the shared id on each animal, and clears it with the switch", async () => {
    const [juno, pip] = [buildAnimal(), buildAnimal({ name: "Pip" })];
    const app = await launchReminders(seedServices({ savedAnimals: [juno, pip, buildAnimal()] }));

    await app.commit({ savedAnimals: [{ ...pip, remindersOn: false, notificationId: "stale" }] });

    expect(app.store.getCollection().animals.map(({ notificationId }) => notificationId)).toEqual([
      "feeding-2027-01-10T18:00",
      undefined,
      "feeding-2027-01-10T18:00",
    ]);
  });

  it("cancels the notification of a deleted animal", async () => {
    const juno = buildAnimal();
    const services = seedServices({ savedAnimals: [juno] });
    const app = await launchReminders(services);

    await app.commit({ removedAnimals: [juno] });

    expect(listPendingIds(services)).toEqual([]);
  });

  it("dismisses a delivered notification once none of its animals is due", async () => {
    const [juno, pip] = [buildAnimal(), buildAnimal({ name: "Pip" })];
    const services = seedServices({ savedAnimals: [juno, pip] });
    const app = await launchReminders(services);
    await app.enterForeground("2027-01-10T18:05");

    logDueFeedings(app.store, [juno.id], "ate");
    await app.synchronizer.waitUntilIdle();
    expect(services.reminders.listDelivered()).toHaveLength(1);

    logDueFeedings(app.store, [pip.id], "refused");
    await app.synchronizer.waitUntilIdle();
    expect(services.reminders.listDelivered()).toEqual([]);
  });
});
