import type { Animal } from "@/domain/animal";
import { findById } from "@/domain/collection";
import { toInstant, toTimestamp, type LocalDate } from "@/domain/dates";
import type { FeedingEvent } from "@/domain/event";
import { applyAnimalEdit } from "@/domain/feeding-schedule";

import { removePhoto } from "../photo-cleanup";
import type { Store } from "../store";
import { getEventIdentity } from "./event-commands";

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

function createInitialFeeding(store: Store, animalId: string, date: LocalDate): FeedingEvent {
  return {
    ...getEventIdentity(store, animalId),
    type: "feeding",
    occurredAt: toTimestamp(toInstant(date)),
    refused: false,
    quantityUnit: "pieces",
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
    savedEvents: lastFedDate ? [createInitialFeeding(store, animal.id, lastFedDate)] : [],
  });
  if (storedAnimal?.photoUri !== animal.photoUri) void removePhoto(store, storedAnimal?.photoUri);
}
