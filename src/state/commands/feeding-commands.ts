import type { Animal } from "@/domain/animal";
import { indexById } from "@/domain/collection";
import { toLocalDate, toTimestamp, type LocalDate, type Timestamp } from "@/domain/dates";
import type { CareEvent, FeedingEvent } from "@/domain/event";
import { hasNewFeeding } from "@/domain/feeding-list";
import { endsPause, getRetryDays } from "@/domain/feeding-schedule";
import { isDue } from "@/domain/feeding-status";

import type { Store } from "../store";
import { getEventIdentity } from "./event-commands";
import { getAnimal } from "./get-animal";

export type FeedingOutcome = "ate" | "refused";

/** Stores new `events` in one transaction. An accepted feeding dated today ends a pause. */
export function logFeedings(store: Store, events: readonly FeedingEvent[]): void {
  const today = toLocalDate(new Date());
  const fedAnimalIds = new Set(
    events.filter((event) => endsPause(event, today)).map(({ animalId }) => animalId),
  );
  const savedAnimals = store
    .getCollection()
    .animals.filter(({ id, pausedUntil }) => pausedUntil && fedAnimalIds.has(id))
    .map((animal) => ({ ...animal, pausedUntil: undefined }));
  store.commitTransaction({ savedEvents: events, savedAnimals });
}

/** Returns an accepted feeding of which only the time is known. */
export function createImpliedFeeding(
  store: Store,
  animalId: string,
  occurredAt: Timestamp,
): FeedingEvent {
  return {
    ...getEventIdentity(store, animalId),
    type: "feeding",
    occurredAt,
    refused: false,
    quantityUnit: "pieces",
  };
}

function createQuickFeeding(store: Store, animal: Animal, outcome: FeedingOutcome): FeedingEvent {
  const refused = outcome === "refused";
  return {
    ...getEventIdentity(store, animal.id),
    type: "feeding",
    occurredAt: toTimestamp(new Date()),
    refused,
    foodType: animal.lastMeal?.foodType,
    quantity: refused ? undefined : animal.lastMeal?.quantity,
    quantityUnit: animal.lastMeal?.quantityUnit ?? "pieces",
    retryDays: refused ? getRetryDays(animal) : undefined,
  };
}

/**
 * Logs the last food of each animal in `animalIds` that is due, and returns the new events. Any
 * other animal is skipped, so a repeated call logs nothing.
 */
export function logDueFeedings(
  store: Store,
  animalIds: readonly string[],
  outcome: FeedingOutcome,
): FeedingEvent[] {
  const now = new Date();
  const animalsById = indexById(store.getCollection().animals);
  const events = animalIds.flatMap((animalId) => {
    const animal = animalsById.get(animalId);
    return animal && isDue(animal, now) ? [createQuickFeeding(store, animal, outcome)] : [];
  });
  if (events.length > 0) logFeedings(store, events);
  return events;
}

export function findNewestFeeding(store: Store, animalId: string): CareEvent | undefined {
  return store.getCareEvents(animalId).findLast((event) => event.type === "feeding");
}

/**
 * Removes the feeding that each of `previousAnimals` has gained since, and restores a pause that it
 * ended. An animal without a new feeding is skipped, so a repeated call removes nothing.
 */
export function undoFeedings(store: Store, previousAnimals: readonly Animal[]): void {
  const animalsById = indexById(store.getCollection().animals);
  const savedAnimals = previousAnimals.flatMap((previous) => {
    const animal = animalsById.get(previous.id);
    if (!animal || !hasNewFeeding(previous, animal)) return [];
    return { ...animal, pausedUntil: animal.pausedUntil ?? previous.pausedUntil };
  });
  const removedEvents = savedAnimals.flatMap(({ id }) => findNewestFeeding(store, id) ?? []);
  store.commitTransaction({ savedAnimals, removedEvents });
}

/** Pauses feeding until `pausedUntil`; undefined resumes it. */
export function setFeedingPause(
  store: Store,
  animalId: string,
  pausedUntil: LocalDate | undefined,
): void {
  store.commitTransaction({
    savedAnimals: [
      { ...getAnimal(store, animalId), pausedUntil, updatedAt: new Date().toISOString() },
    ],
  });
}
