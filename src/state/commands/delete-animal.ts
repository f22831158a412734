import { planBreedingRemoval } from "@/domain/breeding/animal-removal";

import { removePhoto } from "../photo-cleanup";
import type { Store } from "../store";
import { getAnimal } from "./get-animal";

/** Deletes the animal with its events and photo. A shared mating stays on the partner. */
export function deleteAnimal(store: Store, animalId: string): void {
  const animal = getAnimal(store, animalId);
  const { savedEvents, removedEvents } = planBreedingRemoval(store.getCollection(), animalId);
  store.commitTransaction({
    removedAnimals: [animal],
    savedEvents,
    removedEvents: [...store.getCareEvents(animalId), ...removedEvents],
  });
  void removePhoto(store, animal.photoUri);
}
