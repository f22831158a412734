import { buildAnimal, buildEggs, buildMating } from "@test/builders";
import { launchReminders, listPendingIds } from "@test/reminder-driver";
import { seedServices } from "@test/seed-services";

import type { Animal } from "@/domain/animal";
import type { BreedingEvent } from "@/domain/event";

const LAY_IDS = ["breeding-2027-01-30T18:00", "breeding-2027-02-02T18:00"];
const HATCH_IDS = ["breeding-2027-03-08T18:00", "breeding-2027-03-11T18:00"];

const juno = buildAnimal({ sex: "female", remindersOn: false });
const mating = buildMating(juno, {
  occurredAt: "2026-12-01T20:00:00+01:00",
  expectedLayDate: "2027-02-02",
});
const clutch = buildEggs(juno, { incubationDays: 60, expectedHatchDate: "2027-03-11" });

async function launchWith(savedEvents: BreedingEvent[], savedAnimals: Animal[] = [juno]) {
  const services = seedServices({ savedAnimals, savedEvents });
  return { services, app: await launchReminders(services) };
}

it("reminds 3 days before an expected lay and on the day, and opens the animal", async () => {
  const { services } = await launchWith([mating]);

  const url = `/animal/${juno.id}`;
  expect(services.reminders.listPending()).toMatchObject([
    { id: LAY_IDS[0], kind: "breeding", title: "Juno is expected to lay in 3 days", url },
    { id: LAY_IDS[1], kind: "breeding", title: "Juno is expected to lay today", url },
  ]);
});

it("skips the early reminder when its time has passed", async () => {
  const { services } = await launchWith([{ ...mating, expectedLayDate: "2027-01-12" }]);

  expect(listPendingIds(services)).toEqual(["breeding-2027-01-12T18:00"]);
});

it("replaces the lay reminders with hatch reminders once eggs are logged", async () => {
  const { services, app } = await launchWith([mating]);

  await app.commit({ savedEvents: [clutch] });

  expect(services.reminders.listPending()).toMatchObject([
    { id: HATCH_IDS[0], title: "Juno's eggs are due to hatch in 3 days" },
    { id: HATCH_IDS[1], title: "Juno's eggs are due to hatch today" },
  ]);
});

it("schedules nothing for a clutch without fertile eggs", async () => {
  const { services } = await launchWith([{ ...clutch, fertileCount: 0, infertileCount: 2 }]);

  expect(listPendingIds(services)).toEqual([]);
});

it("merges the dates of several animals, and opens the Breeding tab", async () => {
  const mango = buildAnimal({ name: "Mango", sex: "female", remindersOn: false });
  const mangoMating = buildMating(mango, { expectedLayDate: "2027-02-05" });

  const { services } = await launchWith([mating, mangoMating], [juno, mango]);

  expect(services.reminders.listPending()[1]).toMatchObject({
    id: LAY_IDS[1],
    title: "2 breeding dates are near",
    body: "Juno is expected to lay today\nMango is expected to lay in 3 days",
    url: "/breeding",
  });
});

it("keeps a feeding reminder of the same minute separate", async () => {
  const pausedJuno = { ...juno, remindersOn: true, pausedUntil: "2027-02-02" };

  const { services } = await launchWith([mating], [pausedJuno]);

  expect(listPendingIds(services).sort()).toEqual([...LAY_IDS, "feeding-2027-02-02T18:00"]);
});

it("keeps the hatch reminders of a sold mother, without her expected lay", async () => {
  const { services } = await launchWith(
    [{ ...clutch, nextExpectedLayDate: "2027-02-02" }],
    [{ ...juno, status: "sold" }],
  );

  expect(listPendingIds(services)).toEqual(HATCH_IDS);
});

it("requests permission for a first reminder that is a breeding reminder", async () => {
  const { services, app } = await launchWith([]);
  services.permissions.statuses.notifications = "undetermined";
  await app.enterForeground();

  await app.commit({ savedEvents: [mating] });

  expect(services.permissions.prompts).toEqual(["notifications"]);
});

it("dismisses a delivered reminder once its date is closed", async () => {
  const { services, app } = await launchWith([mating]);
  await app.enterForeground("2027-01-30T19:00");
  expect(services.reminders.listDelivered()).toHaveLength(1);

  await app.commit({ savedEvents: [{ ...mating, layCancelled: true }] });

  expect(services.reminders.listDelivered()).toEqual([]);
});
