import { buildAnimal } from "@test/builders";

import type { Animal } from "../animal";
import { deriveSchedule } from "../feeding-schedule";
import { compareByNextFeeding, getFeedingStatus, isDue } from "../feeding-status";

const NOW = new Date("2027-01-10T10:00:00");

function buildScheduledAnimal(fields: Partial<Animal> = {}) {
  return deriveSchedule(buildAnimal(fields), NOW);
}

describe("getFeedingStatus", () => {
  it.each([
    ["2027-01-07T23:59:00", { kind: "upcoming", dayCount: 3 }],
    ["2027-01-10T00:00:00", { kind: "today" }],
    ["2027-01-10T18:00:00.000", { kind: "today" }],
    ["2027-01-10T18:00:00.001", { kind: "overdue", dayCount: 0 }],
    ["2027-01-19T00:00:00", { kind: "overdue", dayCount: 9 }],
  ])("at %s, for a feeding on 10 Jan at 18:00, is %o", (now, expected) => {
    expect(getFeedingStatus(buildScheduledAnimal(), new Date(now))).toMatchObject(expected);
  });

  it("is unscheduled without an interval", () => {
    const animal = buildScheduledAnimal({ feedIntervalDays: undefined });

    expect(getFeedingStatus(animal, NOW)).toEqual({ kind: "unscheduled" });
  });

  it("is paused before pausedUntil", () => {
    const animal = buildScheduledAnimal({ firstFeedDate: "2027-01-01", pausedUntil: "2027-01-11" });

    expect(getFeedingStatus(animal, NOW)).toEqual({ kind: "paused", until: "2027-01-11" });
  });

  it("is due today on pausedUntil", () => {
    const animal = buildScheduledAnimal({ firstFeedDate: "2027-01-01", pausedUntil: "2027-01-10" });

    expect(getFeedingStatus(animal, NOW).kind).toBe("today");
  });
});

it.each<[Partial<Animal>, boolean]>([
  [{ firstFeedDate: "2027-01-09" }, true],
  [{ firstFeedDate: "2027-01-10" }, true],
  [{ firstFeedDate: "2027-01-11" }, false],
  [{ status: "sold" }, false],
])("isDue on 10 Jan for %o is %s", (fields, expected) => {
  expect(isDue(buildScheduledAnimal(fields), NOW)).toBe(expected);
});

it("orders by next feeding, then by name with numeric collation, unscheduled last", () => {
  const animals = [
    buildScheduledAnimal({ name: "Ada", feedIntervalDays: undefined }),
    buildScheduledAnimal({ name: "Tub 10" }),
    buildScheduledAnimal({ name: "Tub 2" }),
    buildScheduledAnimal({ name: "Zed", feedTime: "17:00" }),
  ];

  const names = animals.sort(compareByNextFeeding).map(({ name }) => name);

  expect(names).toEqual(["Zed", "Tub 2", "Tub 10", "Ada"]);
});
