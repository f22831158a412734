import type { AnimalEvent } from "@/domain/event";

import type { Store } from "../store";

/** Returns the identity fields of a new event of `animalId`, or those of `existingEvent`. */
export function getEventIdentity(store: Store, animalId: string, existingEvent?: AnimalEvent) {
  return {
    id: existingEvent?.id ?? store.services.device.createId(),
    animalId: existingEvent?.animalId ?? animalId,
    createdAt: existingEvent?.createdAt ?? new Date().toISOString(),
  };
}

export function saveEvent(store: Store, event: AnimalEvent): void {
  store.commitTransaction({ savedEvents: [event] });
}

export function deleteEvent(store: Store, event: AnimalEvent): void {
  store.commitTransaction({ removedEvents: [event] });
}
