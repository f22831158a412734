import { calculateAge } from "../age";

it.each([
  ["2027-01-10", { unit: "days", count: 0 }],
  ["2026-11-11", { unit: "days", count: 60 }],
  ["2026-11-10", { unit: "months", count: 2 }],
  ["2025-01-11", { unit: "months", count: 23 }],
  ["2025-01-10", { unit: "years", count: 2 }],
])("calculates the age on 10 January 2027 for birthDate %s", (birthDate, expected) => {
  expect(calculateAge(birthDate, "2027-01-10")).toEqual(expected);
});
