import type { Animal } from "../animal";
import { indexById, type Collection } from "../collection";
import type { LocalDate } from "../dates";
import { getEventDate, type BreedingEvent, type EggsEvent, type MatingEvent } from "../event";
import { findMother } from "./mating";

export type BreedingRecords = Pick<Collection, "animals" | "breedingEvents">;

/** The clutches of `mother` and the matings whose lay belongs to her, each oldest first. */
export type BreedingHistory = { mother: Animal; matings: MatingEvent[]; clutches: EggsEvent[] };

/** Returns the history of each animal that has one, by animal id. Linear in the event count. */
export function groupByMother(records: BreedingRecords): Map<string, BreedingHistory> {
  const animalsById = indexById(records.animals);
  const histories = new Map<string, BreedingHistory>();
  for (const event of records.breedingEvents) {
    const mother =
      event.type === "mating" ? findMother(event, animalsById) : animalsById.get(event.animalId);
    if (!mother) continue;
    const history = histories.get(mother.id) ?? { mother, matings: [], clutches: [] };
    if (event.type === "mating") history.matings.push(event);
    else history.clutches.push(event);
    histories.set(mother.id, history);
  }
  return histories;
}

export function getExpectedLayDate(event: BreedingEvent): LocalDate | undefined {
  return event.type === "mating" ? event.expectedLayDate : event.nextExpectedLayDate;
}

/**
 * Returns the events from which eggs are still expected, oldest first: the newest clutch if it has
 * `nextExpectedLayDate`, and the matings dated after that clutch.
 */
export function getOpenLayEvents({ mother, matings, clutches }: BreedingHistory): BreedingEvent[] {
  if (mother.status !== "active") return [];
  const lastClutch = clutches.at(-1);
  const lastLayDate = lastClutch ? getEventDate(lastClutch) : "";
  return [
    ...(lastClutch?.nextExpectedLayDate ? [lastClutch] : []),
    ...matings.filter((mating) => getEventDate(mating) > lastLayDate),
  ].filter((event) => !event.layCancelled);
}

/** Returns the history of `mother`, which is empty when she has no breeding events. */
export function getBreedingHistory(records: BreedingRecords, mother: Animal): BreedingHistory {
  return groupByMother(records).get(mother.id) ?? { mother, matings: [], clutches: [] };
}
