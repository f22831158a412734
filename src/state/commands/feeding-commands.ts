import type { Animal } from "@/domain/animal";
import { indexById } from "@/domain/collection";
import { toLocalDate, toTimestamp, type LocalDate } from "@/domain/dates";
import { getEventDate, type FeedingEvent } from "@/domain/event";
import { getRetryDays } from "@/domain/feeding-schedule";
import { isDue } from "@/domain/feeding-status";

import type { Store } from "../store";
import { getEventIdentity } from "./event-commands";
import { getAnimal } from "./get-animal";

export type FeedingOutcome = "ate" | "refused";

/** What `undoFeedings` needs to reverse one feeding. */
export type LoggedFeeding = { event: FeedingEvent; clearedPausedUntil: LocalDate | undefined };

/** Stores new `events` in one transaction. An accepted feeding dated today ends a pause. */
export function logFeedings(store: Store, events: readonly FeedingEvent[]): LoggedFeeding[] {
  const today = toLocalDate(new Date());
  const loggedFeedings = events.map((event) => {
    const endsPause = !event.refused && getEventDate(event) === today;
    return {
      event,
      clearedPausedUntil: endsPause ? getAnimal(store, event.animalId).pausedUntil : undefined,
    };
  });
  const savedAnimals = loggedFeedings
    .filter(({ clearedPausedUntil }) => clearedPausedUntil)
    .map(({ event }) => ({ ...getAnimal(store, event.animalId), pausedUntil: undefined }));
  store.commitTransaction({ savedEvents: events, savedAnimals });
  return loggedFeedings;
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
 * Logs the last food of each animal in `animalIds` that is due. Any other animal is skipped, so a
 * repeated call logs nothing.
 */
export function logDueFeedings(
  store: Store,
  animalIds: readonly string[],
  outcome: FeedingOutcome,
): LoggedFeeding[] {
  const now = new Date();
  const animalsById = indexById(store.getCollection().animals);
  const events = animalIds.flatMap((animalId) => {
    const animal = animalsById.get(animalId);
    return animal && isDue(animal, now) ? [createQuickFeeding(store, animal, outcome)] : [];
  });
  return logFeedings(store, events);
}

/** Removes the feedings and restores each pause that they ended. */
export function undoFeedings(store: Store, loggedFeedings: readonly LoggedFeeding[]): void {
  const savedAnimals = loggedFeedings
    .filter(({ clearedPausedUntil }) => clearedPausedUntil)
    .map(({ event, clearedPausedUntil }) => ({
      ...getAnimal(store, event.animalId),
      pausedUntil: clearedPausedUntil,
    }));
  store.commitTransaction({
    removedEvents: loggedFeedings.map(({ event }) => event),
    savedAnimals,
  });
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
