import { buildAnimal } from "@test/builders";

import type { Animal } from "../animal";
import { toTimestamp } from "../dates";
import { buildFeedingList, type FeedingList } from "../feeding-list";
import { deriveSchedule } from "../feeding-schedule";

const NOW = new Date("2027-01-10T17:00:00");

function updateAnimal(animal: Animal, changes: Partial<Animal> = {}) {
  return deriveSchedule({ ...animal, ...changes }, NOW);
}

function listNames({ sections }: FeedingList) {
  return Object.values(sections).map((entries) => entries.map(({ animal }) => animal.name));
}

const noodle = updateAnimal(buildAnimal({ name: "Noodle", firstFeedDate: "2027-01-08" }));
const mango = updateAnimal(buildAnimal({ name: "Mango" }));
const pip = updateAnimal(buildAnimal({ name: "Pip" }));
const fedMango = updateAnimal(mango, { lastFedAt: toTimestamp(NOW) });
const mangoSnapshots = new Map([[mango.id, { animal: mango, takenAt: NOW }]]);

it("groups the animals into overdue, today and upcoming", () => {
  const list = buildFeedingList([pip, fedMango, noodle], new Map(), NOW);

  expect(listNames(list)).toEqual([["Noodle"], ["Pip"], ["Mango"]]);
});

it("keeps Undo across midnight", () => {
  const snapshots = new Map([[mango.id, { animal: mango, takenAt: new Date("2027-01-10T23:50") }]]);

  const list = buildFeedingList([fedMango], snapshots, new Date("2027-01-11T00:10"));

  expect(list.sections.overdue).toMatchObject([{ previousAnimal: mango }]);
});

it("omits an animal without a schedule", () => {
  const list = buildFeedingList([updateAnimal(pip, { status: "sold" })], new Map(), NOW);

  expect(listNames(list)).toEqual([[], [], []]);
});

it("counts an animal that was fed today without a snapshot", () => {
  const list = buildFeedingList([pip, fedMango, noodle], new Map(), NOW);

  expect(list).toMatchObject({ remainingCount: 2, loggedCount: 1 });
});

it("keeps a logged animal in the position of its snapshot", () => {
  const list = buildFeedingList([pip, fedMango], mangoSnapshots, NOW);

  expect(list.sections.today).toEqual([
    { section: "today", animal: fedMango, previousAnimal: mango },
    { section: "today", animal: pip },
  ]);
});

it("keeps an animal that was logged on time out of overdue", () => {
  const list = buildFeedingList([pip, fedMango], mangoSnapshots, new Date("2027-01-10T19:00:00"));

  expect(listNames(list)).toEqual([["Pip"], ["Mango"], []]);
});

it("ignores a snapshot when the animal was paused instead of fed", () => {
  const pausedMango = updateAnimal(mango, { pausedUntil: "2027-03-01" });

  expect(listNames(buildFeedingList([pausedMango], mangoSnapshots, NOW))).toEqual([
    [],
    [],
    ["Mango"],
  ]);
});
