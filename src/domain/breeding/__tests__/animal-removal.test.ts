import { atlas, juno } from "@test/breeding-builders";
import { buildEggs, buildMating } from "@test/builders";

import { planBreedingRemoval } from "../animal-removal";
import { getOpenExpectedDates } from "../expected-dates";

const animals = [juno, atlas];

describe.each([
  ["female", juno, atlas],
  ["male", atlas, juno],
])("a mating logged on the %s", (_, owner, partner) => {
  const mating = buildMating(owner, {
    partnerAnimalId: partner.id,
    partnerName: "An earlier name",
    expectedLayDate: "2027-02-02",
  });
  const removeAnimal = ({ id }) => planBreedingRemoval({ animals, breedingEvents: [mating] }, id);

  it.each([
    [atlas, juno],
    [juno, atlas],
  ])("moves to the survivor, with the deleted animal's name as text (%#)", (deleted, survivor) => {
    expect(removeAnimal(deleted)).toMatchObject({
      savedEvents: [
        {
          id: mating.id,
          animalId: survivor.id,
          partnerAnimalId: undefined,
          partnerName: deleted.name,
        },
      ],
      removedEvents: [],
    });
  });

  it("keeps the expected lay when the male is deleted", () => {
    const breedingEvents = removeAnimal(atlas).savedEvents;

    expect(getOpenExpectedDates({ animals: [juno], breedingEvents })).toHaveLength(1);
  });

  it("leaves no lay date on the survivor when the female is deleted", () => {
    expect(removeAnimal(juno).savedEvents[0].expectedLayDate).toBeUndefined();
  });

  it("cancels the expected lay when the female is deleted", () => {
    const breedingEvents = removeAnimal(juno).savedEvents;

    expect(getOpenExpectedDates({ animals: [atlas], breedingEvents })).toEqual([]);
  });
});

it("removes the events that no other animal shares", () => {
  const ownEvents = [buildMating(juno, { partnerName: "On loan" }), buildEggs(juno)];
  const breedingEvents = [...ownEvents, buildMating(atlas)];

  expect(planBreedingRemoval({ animals, breedingEvents }, juno.id)).toMatchObject({
    savedEvents: [],
    removedEvents: ownEvents,
  });
});

it("lists only incubating clutches as open", () => {
  const incubating = buildEggs(juno);
  const breedingEvents = [
    incubating,
    buildEggs(juno, { actualHatchDate: "2027-01-10", hatchedCount: 6 }),
    buildEggs(juno, { fertileCount: 0, infertileCount: 2 }),
  ];

  expect(planBreedingRemoval({ animals, breedingEvents }, juno.id).openClutches).toEqual([
    incubating,
  ]);
});
