import type { Animal } from "@/domain/animal";
import { findById } from "@/domain/collection";

import type { Store } from "../store";

/** Returns the current record, so that a command never saves a stale copy. */
export function getAnimal(store: Store, animalId: string): Animal {
  const animal = findById(store.getCollection().animals, animalId);
  if (!animal) throw new RangeError(`No animal with animalId ${animalId}`);
  return animal;
}
