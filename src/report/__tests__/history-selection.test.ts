import { buildAnimal, buildFeeding } from "@test/builders";

import { closeRange, filterEventsByRange, getPresetRange } from "../history-selection";

const animal = buildAnimal();
const events = [
  "2027-01-02T23:59:00+01:00",
  "2027-01-03T00:00:00+01:00",
  "2027-01-05T23:59:00-08:00",
  "2027-01-06T00:00:00+01:00",
].map((occurredAt) => buildFeeding(animal, { occurredAt }));

it("includes the whole first and last day, at the offset of each event", () => {
  const range = { startDate: "2027-01-03", endDate: "2027-01-05" };

  expect(filterEventsByRange(events, range)).toEqual(events.slice(1, 3));
});

it("counts today as one of the 30 days", () => {
  expect(getPresetRange("month", "2027-01-30")).toEqual({
    startDate: "2027-01-01",
    endDate: "2027-01-30",
  });
});

it("closes an open range from the first event to today", () => {
  expect(closeRange({}, events, "2027-01-10")).toEqual({
    startDate: "2027-01-02",
    endDate: "2027-01-10",
  });
});

it("extends an open range to an event after today", () => {
  expect(closeRange({}, events, "2027-01-04").endDate).toBe("2027-01-06");
});
