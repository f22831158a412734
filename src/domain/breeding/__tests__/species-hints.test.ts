import { findSpeciesHints } from "../species-hints";

it.each(["Ball python", "PYTHON REGIUS", " royal python "])("finds the hints for %j", (species) => {
  expect(findSpeciesHints(species)).toMatchObject({ name: "Ball python", incubation: [55, 65] });
});

it.each([undefined, "Tokay gecko", "Boa constrictor", "Milk snake"])(
  "has none for %j",
  (species) => {
    expect(findSpeciesHints(species)).toBeUndefined();
  },
);

it.each(["Ball python", "Tarantula"])("offers no lay date from the pairing of a %s", (species) => {
  const { layAfter, storesSperm } = findSpeciesHints(species);

  expect([storesSperm, layAfter?.pairing]).toEqual([true, undefined]);
});
