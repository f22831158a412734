import { buildAnimal } from "@test/builders";

import { createHatchlingNames, suggestNamePrefix } from "../hatchling-names";

it("continues after the highest number in use", () => {
  const animals = ["Juno 2027 #2", "Juno 2027 #10", "Juno 2027 #spare", "Juno 2026 #30"].map(
    (name) => buildAnimal({ name }),
  );

  expect(createHatchlingNames("Juno 2027", 2, animals)).toEqual(["Juno 2027 #11", "Juno 2027 #12"]);
});

it("shortens a 60-character name so that every numbered name fits", () => {
  const names = createHatchlingNames(suggestNamePrefix("J".repeat(60), "2027-03-11"), 1000, []);

  expect(names.at(-1)).toHaveLength(60);
});

it("does not split an emoji when it shortens a name", () => {
  expect(suggestNamePrefix("🐍".repeat(30), "2027-03-11")).toBe(`${"🐍".repeat(24)} 2027`);
});
