import fc from "fast-check";

import { createFormatter } from "@/i18n/formatter";

import { createWeightInput, toWeightInputText } from "../weight-input";

const formatter = createFormatter({
  languageTag: "en-GB",
  regionCode: "GB",
  uses24HourClock: true,
});
const parseWeight = (text, unit) => createWeightInput(unit, formatter).safeParse(text);

it.each([
  ["1,8", "g", 1.8],
  ["1.8", "g", 1.8],
  ["0.126", "g", 0.13],
  ["0.135", "kg", 135],
  ["1.125", "kg", 1125],
  ["1,250", "kg", 1250],
  ["0,0018", "kg", 1.8],
])("reads %j in %s as %d g", (text, unit, grams) => {
  expect(parseWeight(text, unit).data).toBe(grams);
});

it.each([
  ["", "g", "Enter a weight."],
  ["0", "g", "Enter a number above 0."],
  ["heavy", "kg", "Use digits only, such as 12 or 1.5."],
  ["0.004", "g", "Enter a weight from 0.01 g to 1,000 kg."],
  ["1840", "kg", "Enter a weight from 0.01 g to 1,000 kg."],
  ["1.250", "g", "“1.250” could mean 1250 or 1.25. Type 1250 without a separator, or 1.25."],
])("rejects %j in %s", (text, unit, message) => {
  expect(parseWeight(text, unit).error.issues).toMatchObject([{ message }]);
});

it.each(["g", "kg"])("parses the %s text of any weight back to the same grams", (unit) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000_000 }), (centigrams) => {
      const grams = centigrams / 100;

      expect(parseWeight(toWeightInputText(grams, unit), unit).data).toBe(grams);
    }),
    { seed: 1 },
  );
});
