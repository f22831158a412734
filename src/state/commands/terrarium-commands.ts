import { findById } from "@/domain/collection";
import type { Terrarium } from "@/domain/terrarium";
import { getOccupants } from "@/domain/terrarium-occupants";

import { removePhoto } from "../photo-cleanup";
import type { Store } from "../store";

/** Inserts the terrarium, or replaces the one with `fields.id` and deletes a replaced photo. */
export function saveTerrarium(
  store: Store,
  fields: Omit<Terrarium, "createdAt" | "updatedAt">,
): void {
  const previous = findById(store.getCollection().terrariums, fields.id);
  const updatedAt = new Date().toISOString();
  store.commitTransaction({
    savedTerrariums: [{ ...fields, createdAt: previous?.createdAt ?? updatedAt, updatedAt }],
  });
  void removePhoto(store, previous?.photoUri);
}

/**
 * Deletes the terrarium with its photo, and clears `terrariumId` of its sold and deceased animals.
 * @throws RangeError while an active animal occupies it.
 */
export function deleteTerrarium(store: Store, terrarium: Terrarium): void {
  const { animals } = store.getCollection();
  const occupantCount = getOccupants(animals, terrarium.id).length;
  if (occupantCount > 0)
    throw new RangeError(`Terrarium with id ${terrarium.id} has occupantCount ${occupantCount}`);

  const updatedAt = new Date().toISOString();
  store.commitTransaction({
    removedTerrariums: [terrarium],
    savedAnimals: animals
      .filter((animal) => animal.terrariumId === terrarium.id)
      .map((animal) => ({ ...animal, terrariumId: undefined, updatedAt })),
  });
  void removePhoto(store, terrarium.photoUri);
}
