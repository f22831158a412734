import type { Animal } from "@/domain/animal";
import { indexById, mergeRecords, type Collection, type Identified } from "@/domain/collection";
import {
  filterEventsByType,
  isBreedingEvent,
  sortEvents,
  type AnimalEvent,
  type BreedingEvent,
  type CareEvent,
} from "@/domain/event";
import { deriveSchedule, summarizeFeedings } from "@/domain/feeding-schedule";
import { settingsSchema, type Settings } from "@/domain/settings";
import type { Terrarium } from "@/domain/terrarium";

import type { Write } from "./storage/journal";
import {
  ANIMALS_KEY,
  BREEDING_EVENTS_KEY,
  getCareEventsKey,
  SETTINGS_KEY,
  TERRARIUMS_KEY,
} from "./storage/storage-keys";
import {
  animalListSchema,
  breedingEventListSchema,
  careEventListSchema,
  terrariumListSchema,
} from "./storage/stored-schemas";

/** Changes that are stored together. A saved record is inserted, or replaces the one with its id. */
export type Transaction = {
  settings?: Settings;
  savedTerrariums?: readonly Terrarium[];
  removedTerrariums?: readonly Terrarium[];
  savedAnimals?: readonly Animal[];
  removedAnimals?: readonly Animal[];
  savedEvents?: readonly AnimalEvent[];
  removedEvents?: readonly AnimalEvent[];
};

type GetCareEvents = (animalId: string) => readonly CareEvent[];

type TransactionResult = {
  collection: Collection;
  /** The complete care events of each animal whose care events changed. */
  careEventsByAnimalId: Map<string, readonly CareEvent[]>;
  writes: Write[];
};

function partitionEvents(events: readonly AnimalEvent[] = []) {
  const breedingEvents: BreedingEvent[] = [];
  const careEventsByAnimalId = new Map<string, CareEvent[]>();
  for (const event of events) {
    if (isBreedingEvent(event)) {
      breedingEvents.push(event);
    } else {
      const careEvents = careEventsByAnimalId.get(event.animalId) ?? [];
      careEvents.push(event);
      careEventsByAnimalId.set(event.animalId, careEvents);
    }
  }
  return { breedingEvents, careEventsByAnimalId };
}

/** Returns the saved animals and those whose feedings changed, with their derived fields. */
function deriveAnimals(
  animals: readonly Animal[],
  { savedAnimals = [], savedEvents = [], removedEvents = [] }: Transaction,
  careEventsByAnimalId: Map<string, readonly CareEvent[]>,
  now: Date,
): Animal[] {
  const animalsById = indexById(animals);
  const changedAnimalsById = indexById(savedAnimals);
  const changedFeedings = filterEventsByType(savedEvents.concat(removedEvents), "feeding");
  const fedAnimalIds = new Set(changedFeedings.map(({ animalId }) => animalId));
  for (const [animalId, events] of careEventsByAnimalId) {
    const animal = changedAnimalsById.get(animalId) ?? animalsById.get(animalId);
    if (!animal) throw new RangeError(`Event has unknown animalId ${animalId}`);
    if (fedAnimalIds.has(animalId)) {
      changedAnimalsById.set(animalId, { ...animal, ...summarizeFeedings(events) });
    }
  }
  return [...changedAnimalsById.values()].map((animal) => deriveSchedule(animal, now));
}

/**
 * Returns the state after `transaction` and the writes that store it. Changes nothing.
 * @throws ZodError when a saved record is invalid, so that every stored value loads again.
 */
export function prepareTransaction(
  collection: Collection,
  getCareEvents: GetCareEvents,
  transaction: Transaction,
  now: Date,
): TransactionResult {
  const writes: Write[] = [];

  function updateList<Item extends Identified>(
    key: string,
    records: readonly Item[],
    saved: readonly Item[],
    removed: readonly Item[] = [],
  ): readonly Item[] {
    if (saved.length === 0 && removed.length === 0) return records;
    const removedIds = removed.map(({ id }) => id);
    const value = mergeRecords(records, saved, removedIds);
    writes.push({ patch: { key, saved, removedIds }, value });
    return value;
  }

  const saved = partitionEvents(transaction.savedEvents);
  const removed = partitionEvents(transaction.removedEvents);

  const careEventsByAnimalId = new Map<string, readonly CareEvent[]>();
  for (const animalId of new Set([
    ...saved.careEventsByAnimalId.keys(),
    ...removed.careEventsByAnimalId.keys(),
  ])) {
    const events = updateList(
      getCareEventsKey(animalId),
      getCareEvents(animalId),
      careEventListSchema.parse(saved.careEventsByAnimalId.get(animalId) ?? []),
      removed.careEventsByAnimalId.get(animalId),
    );
    careEventsByAnimalId.set(animalId, sortEvents(events));
  }

  const breedingEvents = updateList(
    BREEDING_EVENTS_KEY,
    collection.breedingEvents,
    breedingEventListSchema.parse(saved.breedingEvents),
    removed.breedingEvents,
  );
  const animals = updateList(
    ANIMALS_KEY,
    collection.animals,
    animalListSchema.parse(
      deriveAnimals(collection.animals, transaction, careEventsByAnimalId, now),
    ),
    transaction.removedAnimals,
  );
  const terrariums = updateList(
    TERRARIUMS_KEY,
    collection.terrariums,
    terrariumListSchema.parse(transaction.savedTerrariums ?? []),
    transaction.removedTerrariums,
  );
  const settings = transaction.settings
    ? settingsSchema.parse(transaction.settings)
    : collection.settings;
  if (transaction.settings)
    writes.push({ patch: { key: SETTINGS_KEY, value: settings }, value: settings });

  return {
    collection: {
      settings,
      terrariums,
      animals,
      breedingEvents:
        breedingEvents === collection.breedingEvents ? breedingEvents : sortEvents(breedingEvents),
    },
    careEventsByAnimalId,
    writes,
  };
}
