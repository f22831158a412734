import { getBreedingHistory, getOpenLayEvents } from "@/domain/breeding/breeding-history";
import { calculateHatchDate } from "@/domain/breeding/clutch";
import { getEventDate, type BreedingEvent, type EggsEvent, type MatingEvent } from "@/domain/event";

import type { Store } from "../store";
import { saveEvent } from "./event-commands";
import { getAnimal } from "./get-animal";
import { createBlankAnimal } from "./save-animal";

function clearExpectedLayDate(event: BreedingEvent): BreedingEvent {
  return event.type === "mating"
    ? { ...event, expectedLayDate: undefined }
    : { ...event, nextExpectedLayDate: undefined };
}

/** Saves `mating` and removes the expected lay dates of `supersededEvents`. */
export function saveMating(
  store: Store,
  mating: MatingEvent,
  supersededEvents: readonly BreedingEvent[],
): void {
  store.commitTransaction({ savedEvents: [mating, ...supersededEvents.map(clearExpectedLayDate)] });
}

/** Saves `clutch` with `expectedHatchDate` derived from its date and `incubationDays`. */
export function saveClutch(store: Store, clutch: EggsEvent): void {
  const expectedHatchDate = calculateHatchDate(getEventDate(clutch), clutch.incubationDays);
  saveEvent(store, { ...clutch, expectedHatchDate });
}

/** Closes every open lay of `motherId`. Returns the event ids that `reopenLay` takes. */
export function cancelLay(store: Store, motherId: string): string[] {
  const history = getBreedingHistory(store.getCollection(), getAnimal(store, motherId));
  const savedEvents = getOpenLayEvents(history).map((event) => ({ ...event, layCancelled: true }));
  store.commitTransaction({ savedEvents });
  return savedEvents.map(({ id }) => id);
}

export function reopenLay(store: Store, eventIds: readonly string[]): void {
  const eventIdSet = new Set(eventIds);
  const savedEvents = store
    .getCollection()
    .breedingEvents.filter(({ id }) => eventIdSet.has(id))
    .map((event) => ({ ...event, layCancelled: undefined }));
  store.commitTransaction({ savedEvents });
}

/** Closes `clutch` and adds one animal for each of `hatchlingNames`, in one transaction. */
export function recordHatch(
  store: Store,
  clutch: EggsEvent,
  hatch: Required<Pick<EggsEvent, "actualHatchDate" | "hatchedCount">>,
  hatchlingNames: readonly string[],
): void {
  const { species } = getAnimal(store, clutch.animalId);
  const savedAnimals = hatchlingNames.map((name) => ({
    ...createBlankAnimal(store),
    name,
    species,
    birthDate: hatch.actualHatchDate,
  }));
  const addedHatchlingCount = (clutch.addedHatchlingCount ?? 0) + savedAnimals.length || undefined;
  store.commitTransaction({
    savedEvents: [{ ...clutch, ...hatch, addedHatchlingCount }],
    savedAnimals,
  });
}

/** Reopens `clutch`. Hatchlings that were added as animals remain. */
export function removeHatch(store: Store, clutch: EggsEvent): void {
  saveEvent(store, { ...clutch, actualHatchDate: undefined, hatchedCount: undefined });
}
