import { exportText, importText, readRecords } from "@test/backup-driver";
import { atlas, juno } from "@test/breeding-builders";
import { buildMating } from "@test/builders";
import { seedServices } from "@test/seed-services";

import { deleteAnimal } from "@/state/commands/delete-animal";
import { createStore } from "@/state/store";

const mating = buildMating(atlas, {
  partnerAnimalId: juno.id,
  partnerName: "Juno",
  expectedLayDate: "2027-02-02",
});

it.each([juno, atlas])("links the mating again when an import restores $name", async ({ id }) => {
  const services = seedServices({ savedAnimals: [juno, atlas], savedEvents: [mating] });
  const backupText = await exportText(services);
  deleteAnimal(createStore(services), id);

  await importText(services, backupText);

  expect(readRecords(services).breedingEvents).toEqual([mating]);
});

it("keeps a stored mating whose partner the keeper removed", async () => {
  const services = seedServices({ savedAnimals: [juno, atlas], savedEvents: [mating] });
  const backupText = await exportText(services);
  const editedMating = { ...mating, partnerAnimalId: undefined, partnerName: "On loan" };
  createStore(services).commitTransaction({ savedEvents: [editedMating] });

  await importText(services, backupText);

  expect(readRecords(services).breedingEvents).toEqual([editedMating]);
});

it("exports a mating on the partner when its own animal is missing", async () => {
  const services = seedServices({ savedAnimals: [juno], savedEvents: [mating] });

  expect(JSON.parse(await exportText(services)).events).toMatchObject([
    { id: mating.id, animalId: juno.id, expectedLayDate: "2027-02-02" },
  ]);
});
