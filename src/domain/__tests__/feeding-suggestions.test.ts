import { buildAnimal, buildFeeding, buildWeight } from "@test/builders";

import { listEarlierFoods, suggestFoods } from "../feeding-suggestions";

const FOODS = ["small rat", "Adult mouse", "quail"];

it("lists each earlier food once, newest first", () => {
  const animal = buildAnimal();
  const feedings = ["rat", "mouse", undefined, "rat"].map((foodType) =>
    buildFeeding(animal, { foodType }),
  );

  expect(listEarlierFoods([...feedings, buildWeight(animal)])).toEqual(["rat", "mouse"]);
});

it("suggests the foods that contain the query in any case", () => {
  expect(suggestFoods("adul", FOODS)).toEqual(["Adult mouse"]);
});

it("suggests the other foods when the query is an earlier food", () => {
  expect(suggestFoods("small rat", FOODS)).toEqual(["Adult mouse", "quail"]);
});

it("suggests at most 5 foods", () => {
  expect(suggestFoods("", [..."abcdefg"])).toEqual([..."abcde"]);
});
