import { existsSync } from "node:fs";

import { buildAnimal } from "@test/builders";
import fc from "fast-check";

import { SILHOUETTE_GROUPS } from "@/constants/silhouettes";
import { compareByNextFeeding } from "@/domain/feeding-status";

import { selectWidgetAnimals } from "../widget-snapshot";
import { buildWidgetAnimal, createTimeline } from "./widget-driver";

const MINUTE_MS = 60_000;

describe("selectWidgetAnimals", () => {
  it("equals the first two scheduled animals of the sorted list", () => {
    const animalArbitrary = fc
      .record({
        name: fc.constantFrom("Tub 2", "Tub 10", "Mango"),
        nextFeedAt: fc.constantFrom(
          undefined,
          "2027-01-10T17:00:00.000Z",
          "2027-01-11T08:00:00.000Z",
        ),
      })
      .map(buildAnimal);

    fc.assert(
      fc.property(fc.array(animalArbitrary), (animals) => {
        const sorted = animals.filter(({ nextFeedAt }) => nextFeedAt).sort(compareByNextFeeding);

        expect(selectWidgetAnimals(animals).map(({ id }) => id)).toEqual(
          sorted.slice(0, 2).map(({ id }) => id),
        );
      }),
      { seed: 1 },
    );
  });
});

describe("the timeline", () => {
  it("has an entry for each change of the due text", () => {
    const timeline = createTimeline(buildWidgetAnimal("Mango", "2027-01-20T18:00"));

    expect(timeline.map(({ startsAt, feedings }) => [startsAt, feedings[0].dueText])).toEqual([
      [Date.parse("2027-01-10T10:00"), "20 Jan 18:00"],
      [Date.parse("2027-01-14T00:00"), "Wed 18:00"],
      [Date.parse("2027-01-19T00:00"), "Tomorrow 18:00"],
      [Date.parse("2027-01-20T00:00"), "Today 18:00"],
      [Date.parse("2027-01-20T18:00:00.001"), "Overdue since 18:00"],
      [Date.parse("2027-01-21T00:00"), "Overdue since Wed"],
      [Date.parse("2027-01-27T00:00"), "Overdue since 20 Jan"],
    ]);
  });

  it("is not overdue at the due time itself", () => {
    const [{ feedings }] = createTimeline(buildWidgetAnimal("Mango", "2027-01-10T10:00"));

    expect(feedings[0].isOverdue).toBe(false);
  });

  it("has one empty entry without animals", () => {
    expect(createTimeline()).toEqual([{ startsAt: Date.now(), feedings: [] }]);
  });

  it("equals a new snapshot at any later time, across a daylight saving change", () => {
    const startTime = Date.parse("2027-03-18T10:00");
    const timeArbitrary = fc
      .integer({ min: 0, max: 21 * 24 * 60 })
      .map((minuteCount) => startTime + minuteCount * MINUTE_MS);

    fc.assert(
      fc.property(timeArbitrary, timeArbitrary, timeArbitrary, (firstDueAt, secondDueAt, now) => {
        const animals = [firstDueAt, secondDueAt].map((dueAt) =>
          buildWidgetAnimal("Mango", new Date(dueAt).toISOString()),
        );
        jest.setSystemTime(startTime);
        const entry = createTimeline(...animals).findLast(({ startsAt }) => startsAt <= now);
        jest.setSystemTime(now);

        expect(entry.feedings).toEqual(createTimeline(...animals)[0].feedings);
      }),
      { seed: 1 },
    );
  });

  it("holds no null or undefined value, which iOS cannot store", () => {
    const timeline = createTimeline(buildWidgetAnimal("Mango", "2027-01-10T18:00"));

    expect(JSON.stringify(timeline, (_key, value) => value ?? null)).not.toContain("null");
  });

  it.each(SILHOUETTE_GROUPS)("names an existing image for the group %s", (group) => {
    const [{ feedings }] = createTimeline({
      ...buildWidgetAnimal("Mango", "2027-01-10T18:00"),
      group,
    });

    expect(existsSync(`assets/widget/${feedings[0].artwork.imageName}.png`)).toBe(true);
  });
});
