import type { BreedingRecords } from "@/domain/breeding/breeding-history";

import { useAnimals, useBreedingEvents } from "../use-collection";

export function useBreedingRecords(): BreedingRecords {
  const animals = useAnimals();
  const breedingEvents = useBreedingEvents();
  return { animals, breedingEvents };
}
