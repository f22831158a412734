import { buildAnimal, buildWeight } from "@test/builders";

import { describeWeightChange, describeWeightTrend } from "../describe-weight";
import { createFormatter } from "../formatter";

const formatter = createFormatter({
  languageTag: "en-GB",
  regionCode: "GB",
  uses24HourClock: true,
});

it.each([
  [65, "g", "+65 g"],
  [-20, "kg", "−0.02 kg"],
  [0.004, "g", "No change"],
])("describes a change of %d g in %s as %j", (changeGrams, unit, expectedText) => {
  expect(describeWeightChange(changeGrams, unit, formatter)).toBe(expectedText);
});

it.each([
  ["2027-01-10", "+15 g on the same day"],
  ["2027-01-09", "+15 g in 1 day"],
  ["2026-01-10", "+15 g in 12 months"],
  ["2023-01-10", "+15 g in 4 years"],
])("describes the trend since %s as %j", (date, expectedText) => {
  const animal = buildAnimal();
  const first = buildWeight(animal, { grams: 120, occurredAt: `${date}T08:00:00+01:00` });
  const last = buildWeight(animal, { grams: 135 });

  expect(describeWeightTrend(first, last, "g", formatter)).toBe(expectedText);
});
