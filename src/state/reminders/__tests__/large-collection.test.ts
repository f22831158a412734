import { buildFeeding } from "@test/builders";
import { createFakeServices } from "@test/fakes/fake-services";
import { createMemoryStorage } from "@test/fakes/memory-storage";
import { buildStaggeredAnimals, launchReminders, listSchedulingCalls } from "@test/reminder-driver";
import { seedServices } from "@test/seed-services";

import type { Animal } from "@/domain/animal";
import { addCalendarDays } from "@/domain/dates";
import { logFeedings } from "@/state/commands/feeding-commands";

const ANIMAL_COUNT = 200;
const EVENTS_PER_ANIMAL = 250;

const animals = buildStaggeredAnimals(ANIMAL_COUNT);
let storedValues: Map<string, string>;

/** Every animal was last fed on 4 January, so each is due on 11 January at its own minute. */
function createStoredValues() {
  const timestamps = Array.from(
    { length: EVENTS_PER_ANIMAL },
    (_, index) => `${addCalendarDays("2027-01-04", -7 * index)}T18:00:00+01:00`,
  );
  const savedEvents = animals.flatMap((animal) =>
    timestamps.map((occurredAt) =>
      buildFeeding(animal, { occurredAt, foodType: "adult mouse", quantity: 1 }),
    ),
  );
  return seedServices({ savedAnimals: animals, savedEvents }).storage.values;
}

async function launchLargeCollection() {
  storedValues ??= createStoredValues();
  const services = { ...createFakeServices(), storage: createMemoryStorage(storedValues) };
  services.permissions.statuses.notifications = "granted";
  return { services, app: await launchReminders(services) };
}

it("reads no per-animal events at launch", async () => {
  const { services } = await launchLargeCollection();

  expect(services.reminders.listPending()).toHaveLength(61);
  expect(services.storage.readKeys.filter((key) => key.startsWith("events/"))).toEqual([
    "events/breeding",
  ]);
});

it.each([
  ["leaves the soonest 60", 0, {}],
  ["enters the soonest 60", 199, { refused: true, occurredAt: "2027-01-09T09:00:00+01:00" }],
  ["stays beyond the soonest 60", 199, {}],
])(
  "writes at most 0.5 MB and makes at most 4 calls for a feeding that %s",
  async (_, index, fields) => {
    const { services, app } = await launchLargeCollection();
    const writtenCount = services.storage.getWrittenCharacterCount();
    services.reminders.calls.length = 0;

    logFeedings(app.store, [buildFeeding(animals[index] as Animal, fields)]);
    await app.synchronizer.waitUntilIdle();

    expect(services.storage.getWrittenCharacterCount() - writtenCount).toBeLessThanOrEqual(500_000);
    expect(listSchedulingCalls(services).length).toBeLessThanOrEqual(4);
  },
);

it("makes 4 calls when a feeding splits a shared reminder and displaces the 60th", async () => {
  const { services, app } = await launchLargeCollection();
  const animal = app.store.getCollection().animals[0] as Animal;
  await app.commit({ savedAnimals: [{ ...animal, feedTime: "12:01" }] });
  services.reminders.calls.length = 0;

  await app.commit({
    savedEvents: [buildFeeding(animal, { refused: true, occurredAt: "2027-01-09T09:00:00+01:00" })],
  });

  expect(listSchedulingCalls(services)).toEqual([
    "cancel feeding-2027-01-11T13:00",
    "schedule feeding-2027-01-10T12:01",
    "schedule feeding-2027-01-11T12:01",
    "schedule overflow",
  ]);
});
