import { buildAnimal, buildWeight } from "@test/builders";

import { convertFromGrams, findPreviousWeight } from "../weight";

it.each([
  [120, 0.12],
  [135, 0.135],
  [1.8, 0.0018],
  [0.07, 0.00007],
])("converts %d g to %d kg without floating-point noise", (grams, kilograms) => {
  expect(convertFromGrams(grams, "kg")).toBe(kilograms);
});

describe("findPreviousWeight", () => {
  const animal = buildAnimal();
  const weights = ["01", "05", "05"].map((day) =>
    buildWeight(animal, { occurredAt: `2027-01-${day}T09:00:00+01:00` }),
  );

  it("returns the entry before a backdated weighing", () => {
    expect(findPreviousWeight(weights, "2027-01-03T09:00:00+01:00", undefined)).toBe(weights[0]);
  });

  it("returns undefined before the first entry", () => {
    expect(findPreviousWeight(weights, "2026-12-31T09:00:00+01:00", undefined)).toBeUndefined();
  });

  it("places a new weighing after the entries of the same instant", () => {
    expect(findPreviousWeight(weights, weights[2].occurredAt, undefined)).toBe(weights[2]);
  });

  it("skips the edited entry and its successors of the same instant", () => {
    expect(findPreviousWeight(weights, weights[1].occurredAt, weights[1].id)).toBe(weights[0]);
  });
});
