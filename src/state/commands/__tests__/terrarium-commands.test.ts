import { buildAnimal, buildTerrarium } from "@test/builders";
import { seedServices } from "@test/seed-services";

import type { Animal } from "@/domain/animal";

import { createStore } from "../../store";
import { deleteTerrarium, saveTerrarium } from "../terrarium-commands";

const PHOTO_URI = "photos/old.jpg";
const terrarium = buildTerrarium({ photoUri: PHOTO_URI });

function createFixture(savedAnimals: Animal[] = []) {
  const services = seedServices({ savedTerrariums: [terrarium], savedAnimals });
  const { files } = services.photoStorage;
  files.set(PHOTO_URI, "");
  return { services, files, store: createStore(services) };
}

describe("saveTerrarium", () => {
  it("keeps createdAt and sets updatedAt on an edit", () => {
    const { store } = createFixture();

    saveTerrarium(store, { id: terrarium.id, name: "Rack B" });

    expect(store.getCollection().terrariums).toMatchObject([
      { name: "Rack B", createdAt: terrarium.createdAt, updatedAt: new Date().toISOString() },
    ]);
  });

  it("keeps the file of an unchanged photo", () => {
    const { store, files } = createFixture();

    saveTerrarium(store, { ...terrarium, name: "Rack B" });

    expect(files.has(PHOTO_URI)).toBe(true);
  });

  it("keeps the old photo when the commit fails", () => {
    const { store, services, files } = createFixture();
    services.storage.failAfterWrites(0);

    expect(() => saveTerrarium(store, { ...terrarium, photoUri: "photos/new.jpg" })).toThrow();
    expect(files.has(PHOTO_URI)).toBe(true);
  });
});

describe("deleteTerrarium", () => {
  it("deletes the photo with the record", () => {
    const { store, files } = createFixture();

    deleteTerrarium(store, terrarium);

    expect(store.getCollection().terrariums).toEqual([]);
    expect(files.size).toBe(0);
  });

  it("throws while an active animal occupies the terrarium", () => {
    const { store } = createFixture([buildAnimal({ terrariumId: terrarium.id })]);

    expect(() => deleteTerrarium(store, terrarium)).toThrow("occupantCount 1");
  });

  it.each(["sold", "deceased"] as const)("clears terrariumId of a %s animal", (status) => {
    const { store, services } = createFixture([buildAnimal({ status, terrariumId: terrarium.id })]);

    deleteTerrarium(store, terrarium);

    const { animals } = createStore(services).getCollection();
    expect(animals.map((animal) => animal.terrariumId)).toEqual([undefined]);
  });
});
