import type { Collection } from "@/domain/collection";
import { sortEvents, type CareEvent } from "@/domain/event";
import { resolveNextFeedAt } from "@/domain/feeding-schedule";
import { DEFAULT_SETTINGS, settingsSchema } from "@/domain/settings";
import type { KeyValueStorage } from "@/services/key-value-storage";

import { replayJournal } from "./journal";
import { readValue } from "./read-value";
import {
  ANIMALS_KEY,
  BREEDING_EVENTS_KEY,
  getCareEventsKey,
  SETTINGS_KEY,
  TERRARIUMS_KEY,
} from "./storage-keys";
import {
  animalListSchema,
  breedingEventListSchema,
  careEventListSchema,
  terrariumListSchema,
} from "./stored-schemas";

/** @throws StorageLoadError */
export function loadCollection(storage: KeyValueStorage): Collection {
  replayJournal(storage);
  return {
    settings: readValue(storage, SETTINGS_KEY, settingsSchema) ?? DEFAULT_SETTINGS,
    terrariums: readValue(storage, TERRARIUMS_KEY, terrariumListSchema) ?? [],
    // The time zone may have changed since `nextFeedAt` was stored.
    animals: (readValue(storage, ANIMALS_KEY, animalListSchema) ?? []).map(resolveNextFeedAt),
    breedingEvents: sortEvents(
      readValue(storage, BREEDING_EVENTS_KEY, breedingEventListSchema) ?? [],
    ),
  };
}

/** @throws StorageLoadError */
export function loadCareEvents(storage: KeyValueStorage, animalId: string): CareEvent[] {
  return sortEvents(readValue(storage, getCareEventsKey(animalId), careEventListSchema) ?? []);
}
