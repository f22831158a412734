import { ObservableHint, observablePrimitive } from "@legendapp/state";

import type { Collection } from "@/domain/collection";
import type { CareEvent } from "@/domain/event";
import type { Unsubscribe } from "@/services/device";
import type { HeadlessServices } from "@/services/services";

import { writeAtomically } from "./storage/journal";
import { loadCareEvents, loadCollection } from "./storage/load-records";
import { prepareTransaction, type Transaction } from "./transaction";

export type Store = {
  services: HeadlessServices;
  /** Inside a `useValue` selector, both getters subscribe to every commit. */
  getCollection(): Collection;
  /** Oldest first. Loads on first use. @throws StorageLoadError */
  getCareEvents(animalId: string): readonly CareEvent[];
  /** The only write path. When it throws, neither storage nor memory has changed. */
  commitTransaction(transaction: Transaction): void;
  /** Calls `listener` after every commit. */
  subscribe(listener: () => void): Unsubscribe;
};

/** @throws StorageLoadError when a value that launch needs fails to load. */
export function createStore(services: HeadlessServices): Store {
  const { storage, logger } = services;
  // Opaque, because each commit replaces the value and a deep comparison would be wasted.
  const collection$ = observablePrimitive<Collection>(
    ObservableHint.opaque(loadCollection(storage)),
  );
  const careEventCache = new Map<string, readonly CareEvent[]>();

  function getCollection(): Collection {
    return collection$.get();
  }

  function getCareEvents(animalId: string): readonly CareEvent[] {
    collection$.get();
    const events = careEventCache.get(animalId) ?? loadCareEvents(storage, animalId);
    careEventCache.set(animalId, events);
    return events;
  }

  function commitTransaction(transaction: Transaction): void {
    const result = prepareTransaction(getCollection(), getCareEvents, transaction, new Date());
    writeAtomically(storage, logger, result.writes);
    for (const [animalId, events] of result.careEventsByAnimalId)
      careEventCache.set(animalId, events);
    collection$.set(ObservableHint.opaque(result.collection));
  }

  return {
    services,
    getCollection,
    getCareEvents,
    commitTransaction,
    subscribe: (listener) => collection$.onChange(listener),
  };
}
