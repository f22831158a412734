import { createFormatter } from "../formatter";

const TODAY = "2027-01-10";
const british = createFormatter({ languageTag: "en-GB", regionCode: "GB", uses24HourClock: true });

it("shows the year only outside the current year", () => {
  expect(british.formatDate("2027-01-01", TODAY)).toBe("1 Jan");
  expect(british.formatDate("2026-01-01", TODAY)).toBe("1 Jan 2026");
});

it.each([
  ["2027-01-10", "Today"],
  ["2027-01-11", "Tomorrow"],
  ["2027-01-16", "Sat"],
  ["2027-01-17", "17 Jan"],
])("names the day %s as %s", (date, expected) => {
  expect(british.formatDay(date, TODAY)).toBe(expected);
});

it("follows the 12-hour setting rather than the locale", () => {
  const formatter = createFormatter({
    languageTag: "en-GB",
    regionCode: "GB",
    uses24HourClock: false,
  });

  expect(formatter.formatTime("12:05")).toMatch(/^12:05\spm$/);
});

it.each([
  [120, "0.12 kg"],
  [135, "0.135 kg"],
  [1.8, "0.0018 kg"],
  [0.01, "0.00001 kg"],
])("shows %d g as %s", (grams, expected) => {
  expect(british.formatWeight(grams, "kg")).toBe(expected);
});
