import { useValue } from "@legendapp/state/react";

import type { Animal } from "@/domain/animal";
import { findById } from "@/domain/collection";
import {
  mergeAnimalEvents,
  type AnimalEvent,
  type BreedingEvent,
  type CareEvent,
} from "@/domain/event";
import type { Settings } from "@/domain/settings";
import type { Terrarium } from "@/domain/terrarium";

import { useStore } from "./use-runtime";

export function useSettings(): Settings {
  const store = useStore();
  return useValue(() => store.getCollection().settings);
}

export function useAnimals(): readonly Animal[] {
  const store = useStore();
  return useValue(() => store.getCollection().animals);
}

export function useAnimal(animalId: string | undefined): Animal | undefined {
  const store = useStore();
  return useValue(() => findById(store.getCollection().animals, animalId));
}

export function useTerrariums(): readonly Terrarium[] {
  const store = useStore();
  return useValue(() => store.getCollection().terrariums);
}

export function useTerrarium(terrariumId: string | undefined): Terrarium | undefined {
  const store = useStore();
  return useValue(() => findById(store.getCollection().terrariums, terrariumId));
}

/** Oldest first. */
export function useBreedingEvents(): readonly BreedingEvent[] {
  const store = useStore();
  return useValue(() => store.getCollection().breedingEvents);
}

/** Oldest first. Reads the animal's storage key on first use. */
export function useCareEvents(animalId: string): readonly CareEvent[] {
  const store = useStore();
  return useValue(() => store.getCareEvents(animalId));
}

/** Every event on the animal's timeline, oldest first. */
export function useAnimalEvents(animalId: string): readonly AnimalEvent[] {
  const careEvents = useCareEvents(animalId);
  const breedingEvents = useBreedingEvents();
  return mergeAnimalEvents(animalId, careEvents, breedingEvents);
}
