import type { LocalDate } from "../dates";
import type { BreedingEvent } from "../event";
import {
  getExpectedLayDate,
  getOpenLayEvents,
  groupByMother,
  type BreedingHistory,
  type BreedingRecords,
} from "./breeding-history";
import { getExpectedHatchDate, isHatchRecorded, isIncubating } from "./clutch";

export type ExpectedDate = {
  kind: "lay" | "hatch";
  date: LocalDate;
  /** The mother. */
  animalId: string;
  /** False for the hatch date of a clutch without fertile eggs. */
  hasReminder: boolean;
  /** The events that expect this date, oldest first. */
  events: BreedingEvent[];
};

function compareByDate(left: ExpectedDate, right: ExpectedDate): number {
  return Number(left.date > right.date) - Number(left.date < right.date);
}

/** Returns the open dates of one mother, earliest first. Equal dates of one kind are merged. */
export function getExpectedDates(history: BreedingHistory): ExpectedDate[] {
  const expectedDates = new Map<string, ExpectedDate>();

  function addDate(kind: ExpectedDate["kind"], date: LocalDate | undefined, event: BreedingEvent) {
    if (!date) return;
    const key = `${kind}/${date}`;
    const expectedDate: ExpectedDate = expectedDates.get(key) ?? {
      kind,
      date,
      animalId: history.mother.id,
      hasReminder: kind === "lay",
      events: [],
    };
    expectedDate.events.push(event);
    expectedDate.hasReminder ||= event.type === "eggs" && isIncubating(event);
    expectedDates.set(key, expectedDate);
  }

  for (const event of getOpenLayEvents(history)) addDate("lay", getExpectedLayDate(event), event);
  for (const clutch of history.clutches) {
    if (!isHatchRecorded(clutch)) addDate("hatch", getExpectedHatchDate(clutch), clutch);
  }
  return [...expectedDates.values()].sort(compareByDate);
}

/** Returns the open dates of every animal, earliest first. A date that has passed stays open. */
export function getOpenExpectedDates(records: BreedingRecords): ExpectedDate[] {
  return [...groupByMother(records).values()].flatMap(getExpectedDates).sort(compareByDate);
}
