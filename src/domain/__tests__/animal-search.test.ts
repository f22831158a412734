import { buildAnimal } from "@test/builders";

import { filterAnimals } from "../animal-search";

const entries = [
  { animal: buildAnimal({ name: "Juno", species: "Ball python" }), terrariumName: "Rack A" },
  { animal: buildAnimal({ name: "Noodle", species: "Corn snake" }), terrariumName: "Rack B" },
  { animal: buildAnimal({ name: "Pip", species: "Ball python" }), terrariumName: "Rack C" },
];

it.each([
  ["Rack C", ["Pip"]],
  ["rack a", ["Juno"]],
  ["rack d", []],
  ["python pi", ["Pip"]],
  ["oodl", ["Noodle"]],
])("matches the query %s with %j", (query, expectedNames) => {
  expect(filterAnimals(entries, "active", query).map(({ animal }) => animal.name)).toEqual(
    expectedNames,
  );
});
