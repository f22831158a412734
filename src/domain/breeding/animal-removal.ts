import { indexById } from "../collection";
import { filterEventsByType, involvesAnimal, type BreedingEvent, type EggsEvent } from "../event";
import type { BreedingRecords } from "./breeding-history";
import { isIncubating } from "./clutch";
import { findMother, getPartner } from "./mating";

type BreedingRemoval = {
  /** The shared matings, moved to the surviving partner. None of them refers to `animalId`. */
  savedEvents: BreedingEvent[];
  removedEvents: BreedingEvent[];
  /** The members of `removedEvents` that are still incubating. */
  openClutches: EggsEvent[];
};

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
        layCancelled: findMother(event, animalsById)?.id === animalId || event.layCancelled,
      });
    } else {
      removedEvents.push(event);
    }
  }

  const openClutches = filterEventsByType(removedEvents, "eggs").filter(isIncubating);
  return { savedEvents, removedEvents, openClutches };
}
