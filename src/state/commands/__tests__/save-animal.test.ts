import { loadAnimals, seedAnimal } from "@test/feeding-driver";

import type { Animal } from "@/domain/animal";

import { createStore } from "../../store";
import { logDueFeedings } from "../feeding-commands";
import { saveAnimal } from "../save-animal";

const PHOTO_URI = "photos/old.jpg";

function createSubject(initialFields: Partial<Animal>) {
  const { services, animal } = seedAnimal(initialFields);
  services.photoStorage.files.set(PHOTO_URI, "");
  const { id, name, sex, status, feedIntervalDays, feedTime, remindersOn, photoUri } = animal;
  const fields = { id, name, sex, status, feedIntervalDays, feedTime, remindersOn, photoUri };
  return { services, fields, store: createStore(services) };
}

it("keeps a feeding that was logged while the form was open", () => {
  const { services, store, fields } = createSubject({});
  logDueFeedings(store, [fields.id], "ate");

  saveAnimal(store, { ...fields, name: "Hera" });

  expect(loadAnimals(services)).toMatchObject([{ name: "Hera", nextFeedDate: "2027-01-17" }]);
});

it("dates the first feeding again when the schedule changes", () => {
  const { services, store, fields } = createSubject({ firstFeedDate: "2027-01-01" });

  saveAnimal(store, { ...fields, feedTime: "09:00" });

  expect(loadAnimals(services)).toMatchObject([{ nextFeedDate: "2027-01-11" }]);
});

it("removes the file of a replaced photo", () => {
  const { services, store, fields } = createSubject({ photoUri: PHOTO_URI });

  saveAnimal(store, { ...fields, photoUri: "photos/new.jpg" });

  expect(services.photoStorage.files.has(PHOTO_URI)).toBe(false);
});

it("keeps the file of a replaced photo when the commit fails", () => {
  const { services, store, fields } = createSubject({ photoUri: PHOTO_URI });
  services.storage.failAfterWrites(0);

  expect(() => saveAnimal(store, { ...fields, photoUri: undefined })).toThrow("write failure");
  expect(services.photoStorage.files.has(PHOTO_URI)).toBe(true);
});
