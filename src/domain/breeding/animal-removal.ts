import { indexById } from "../collection";
import {
  filterEventsByType,
  involvesAnimal,
  type BreedingEvent,
  type EggsEvent,
  type MatingEvent,
} from "../event";
import type { BreedingRecords } from "./breeding-history";
import { isIncubating } from "./clutch";
import { findMother, getPartner, type AnimalsById } from "./mating";

type BreedingRemoval = {
  /** The shared matings, moved to the surviving partner. None of them refers to `animalId`. */
  savedEvents: BreedingEvent[];
  removedEvents: BreedingEvent[];
  /** The members of `removedEvents` that are still incubating. */
  openClutches: EggsEvent[];
};

const CANCELLED_LAY = { expectedLayDate: undefined, layCancelled: true };

/** Returns the changes to the breeding events that the deletion of `animalId` requires. */
export function planBreedingRemoval(records: BreedingRecords, animalId: string): BreedingRemoval {
  const animalsById = indexById(records.animals);
  const savedEvents: BreedingEvent[] = [];
  const removedEvents: BreedingEvent[] = [];

  for (const event of records.breedingEvents) {
    if (!involvesAnimal(event, animalId)) continue;
    const survivor = event.type === "mating" && getPartner(event, animalId, animalsById).animal;
    if (survivor) {
      savedEvents.push({
        ...event,
        animalId: survivor.id,
        partnerAnimalId: undefined,
        partnerName: animalsById.get(animalId)?.name,
        ...(findMother(event, animalsById)?.id === animalId && CANCELLED_LAY),
      });
    } else {
      removedEvents.push(event);
    }
  }

  const openClutches = filterEventsByType(removedEvents, "eggs").filter(isIncubating);
  return { savedEvents, removedEvents, openClutches };
}

/**
 * Reverses `planBreedingRemoval` for one mating. Returns `storedMating` with the participants of
 * `originalMating`, or undefined unless the participant that it lost is in `restoredAnimalIds`.
 */
export function relinkMating(
  storedMating: MatingEvent,
  originalMating: MatingEvent,
  restoredAnimalIds: ReadonlySet<string>,
  animalsById: AnimalsById,
): MatingEvent | undefined {
  const restoredAnimal = getPartner(originalMating, storedMating.animalId, animalsById).animal;
  if (storedMating.partnerAnimalId || !restoredAnimal || !restoredAnimalIds.has(restoredAnimal.id))
    return undefined;

  const { animalId, partnerAnimalId, partnerName } = originalMating;
  const isMotherRestored = findMother(originalMating, animalsById) === restoredAnimal;
  const { expectedLayDate, layCancelled } = isMotherRestored ? originalMating : storedMating;
  return { ...storedMating, animalId, partnerAnimalId, partnerName, expectedLayDate, layCancelled };
}
