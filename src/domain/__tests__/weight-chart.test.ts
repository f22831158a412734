import { buildAnimal, buildWeight } from "@test/builders";
import fc from "fast-check";

import { addCalendarDays, toInstant, toTimestamp } from "../dates";
import { calculateChartLayout, findNearestPoint } from "../weight-chart";

const SIZE = { width: 320, height: 200, fontSize: 11 };
const LABEL_FORMAT = {
  formatGrams: String,
  formatDate: (date, precision) =>
    ({ year: date.slice(0, 4), month: date.slice(5, 7), day: date.slice(5) })[precision],
};
const animal = buildAnimal();

/** Each entry is the number of days after 10 June 2026, and the grams. */
function calculateLayout(entries) {
  const weights = entries.map(([dayOffset, grams]) =>
    buildWeight(animal, {
      grams,
      occurredAt: toTimestamp(toInstant(addCalendarDays("2026-06-10", dayOffset), "10:00")),
    }),
  );
  return calculateChartLayout(weights, SIZE, LABEL_FORMAT);
}

const getTexts = (labels) => labels.map(({ text }) => text);

it("spaces points by time, not by index", () => {
  const [first, second, third] = calculateLayout([
    [0, 100],
    [1, 110],
    [10, 120],
  ]).points;

  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

it("draws equal weights as a level line between distinct labels", () => {
  const { points, weightLabels } = calculateLayout([
    [0, 100],
    [7, 100],
  ]);

  expect(points[0].y).toBe(points[1].y);
  expect(getTexts(weightLabels)).toEqual(["98", "99", "100", "101", "102"]);
});

it("draws equal instants as a vertical line above one date", () => {
  const { points, dateLabels } = calculateLayout([
    [0, 100],
    [0, 120],
  ]);

  expect(points[0].x).toBe(points[1].x);
  expect(getTexts(dateLabels)).toEqual(["06-10"]);
});

it("does not magnify a change of 1 g in 1,840 g", () => {
  const { points } = calculateLayout([
    [0, 1840],
    [7, 1841],
  ]);

  expect(points[0].y - points[1].y).toBeLessThan(5);
});

it.each([
  [1, ["06-10", "06-11"]],
  [365, ["07", "10", "2027", "04"]],
  [1500, ["2027", "2028", "2029", "2030"]],
])("labels a span of %d days with %j", (dayCount, expectedTexts) => {
  const { dateLabels } = calculateLayout([
    [0, 100],
    [dayCount, 120],
  ]);

  expect(getTexts(dateLabels)).toEqual(expectedTexts);
});

it("draws 1,000 points as one path without markers", () => {
  const layout = calculateLayout(Array.from({ length: 1000 }, (_, index) => [index, 50 + index]));

  expect(layout.linePath.split("L")).toHaveLength(1000);
  expect(layout.markers).toEqual([]);
});

it("keeps every point inside the chart and every weight label on a multiple of 0.01 g", () => {
  const grams = fc.integer({ min: 1, max: 100_000_000 }).map((centigrams) => centigrams / 100);
  const entries = fc.array(fc.tuple(fc.nat(9000), grams), { minLength: 2 });

  fc.assert(
    fc.property(entries, (unsorted) => {
      const layout = calculateLayout(unsorted.sort(([left], [right]) => left - right));

      for (const { x, y } of layout.points)
        expect(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height).toBe(true);
      for (const { text } of layout.weightLabels) expect(text).toMatch(/^\d+(\.\d{1,2})?$/);
    }),
    { seed: 1 },
  );
});

it("finds the point nearest in time, whatever its height", () => {
  const { points } = calculateLayout([
    [0, 100],
    [5, 200],
    [10, 100],
  ]);

  expect(findNearestPoint(points, points[1].x + 20, points[2].y)).toBe(points[1]);
});

it("tells points of the same instant apart by height", () => {
  const { points } = calculateLayout([
    [0, 100],
    [0, 200],
  ]);

  expect(findNearestPoint(points, 0, points[0].y - 5)).toBe(points[0]);
});
