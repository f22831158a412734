import type { Animal } from "@/domain/animal";
import { findById } from "@/domain/collection";
import { toInstant, toTimestamp, type LocalDate } from "@/domain/dates";
import { applyAnimalEdit } from "@/domain/feeding-schedule";

import { removePhoto } from "../photo-cleanup";
import type { Store } from "../store";
import { createImpliedFeeding } from "./feeding-commands";

/** The fields that the keeper sets in the animal form. */
type AnimalFields = Pick<
  Animal,
  | "id"
  | "name"
  | "species"
  | "sex"
  | "birthDate"
  | "terrariumId"
  | "photoUri"
  | "status"
  | "feedIntervalDays"
  | "feedTime"
  | "remindersOn"
>;

/** Returns an unnamed animal with a new id and no feeding schedule. */
export function createBlankAnimal(store: Store): Animal {
  const createdAt = new Date().toISOString();
  return {
    id: store.services.device.createId(),
    name: "",
    sex: "unknown",
    status: "active",
    feedTime: store.getCollection().settings.defaultFeedTime,
    remindersOn: true,
    createdAt,
    updatedAt: createdAt,
  };
}

/**
 * Merges `fields` into the stored animal with their `id`, or inserts a new animal. `lastFedDate` is
 * stored as a feeding at the start of that day.
 */
export function saveAnimal(store: Store, fields: AnimalFields, lastFedDate?: LocalDate): void {
  const storedAnimal = findById(store.getCollection().animals, fields.id);
  const updatedAt = new Date().toISOString();
  const animal = storedAnimal
    ? applyAnimalEdit(storedAnimal, { ...fields, updatedAt })
    : { ...fields, createdAt: updatedAt, updatedAt };

  store.commitTransaction({
    savedAnimals: [animal],
    savedEvents: lastFedDate
      ? [createImpliedFeeding(store, animal.id, toTimestamp(toInstant(lastFedDate)))]
      : [],
  });
  if (storedAnimal?.photoUri !== animal.photoUri) void removePhoto(store, storedAnimal?.photoUri);
}
