import type { Animal } from "../animal";
import { indexById } from "../collection";
import { addCalendarDays, type LocalDate } from "../dates";
import {
  filterEventsByType,
  getEventDate,
  type BreedingEvent,
  type EggsEvent,
  type MatingEvent,
} from "../event";
import { compareNames } from "../text";
import {
  getExpectedLayDate,
  getOpenLayEvents,
  groupByMother,
  type BreedingHistory,
  type BreedingRecords,
} from "./breeding-history";
import { getExpectedHatchDate, isIncubating } from "./clutch";
import { getPartner, type AnimalsById } from "./mating";

/** How long a mating counts toward a lay when it has no expected date. */
const SEASON_DAYS = 365;
/** Sorts after every real date. */
const MAX_DATE = "9999-12-31";

export type ClutchSummary = {
  mother: Animal;
  clutch: EggsEvent;
  expectedHatchDate: LocalDate | undefined;
  partnerNames: string[];
};

/** Everything that one mother is expected to lay from. */
export type LaySummary = {
  mother: Animal;
  /** The event that holds the earliest date, or the newest mating when there is no date. */
  mainEvent: BreedingEvent;
  /** Distinct, earliest first. */
  dates: LocalDate[];
  /** 0 when only the next clutch of an earlier mating is expected. */
  matingCount: number;
  partnerNames: string[];
};

function getPartnerNames(
  matings: readonly MatingEvent[],
  mother: Animal,
  animalsById: AnimalsById,
): string[] {
  const names = matings.flatMap((mating) => getPartner(mating, mother.id, animalsById).name || []);
  return [...new Set(names)];
}

/** A clutch has the partners of the matings that it closed, or else those of an earlier clutch. */
function summarizeClutches(history: BreedingHistory, animalsById: AnimalsById): ClutchSummary[] {
  const { mother, matings, clutches } = history;
  const matingDates = matings.map(getEventDate);
  let closedMatings: MatingEvent[] = [];
  let startIndex = 0;
  return clutches.map((clutch) => {
    const layDate = getEventDate(clutch);
    let endIndex = startIndex;
    while (endIndex < matings.length && (matingDates[endIndex] ?? MAX_DATE) <= layDate)
      endIndex += 1;
    if (endIndex > startIndex) closedMatings = matings.slice(startIndex, endIndex);
    startIndex = endIndex;

    const seasonStart = addCalendarDays(layDate, -SEASON_DAYS);
    closedMatings = closedMatings.filter((mating) => getEventDate(mating) >= seasonStart);
    return {
      mother,
      clutch,
      expectedHatchDate: getExpectedHatchDate(clutch),
      partnerNames: getPartnerNames(closedMatings, mother, animalsById),
    };
  });
}

/** Returns undefined when no lay is expected of the mother and she has no recent open mating. */
export function summarizeLay(
  history: BreedingHistory,
  animalsById: AnimalsById,
  today: LocalDate,
): LaySummary | undefined {
  const seasonStart = addCalendarDays(today, -SEASON_DAYS);
  const events = getOpenLayEvents(history).filter(
    (event) => getExpectedLayDate(event) || getEventDate(event) >= seasonStart,
  );
  const dates = [...new Set(events.flatMap((event) => getExpectedLayDate(event) ?? []))].sort();
  const mainEvent = events.findLast((event) => getExpectedLayDate(event) === dates[0]);
  if (!mainEvent) return undefined;

  const matings = filterEventsByType(events, "mating");
  const partnerNames =
    matings.length > 0
      ? getPartnerNames(matings, history.mother, animalsById)
      : (summarizeClutches(history, animalsById).at(-1)?.partnerNames ?? []);
  return { mother: history.mother, mainEvent, dates, matingCount: matings.length, partnerNames };
}

function sortByDate<Item extends { mother: Animal }>(
  items: Item[],
  order: "ascending" | "descending",
  getDate: (item: Item) => LocalDate | undefined,
): Item[] {
  const sign = order === "ascending" ? 1 : -1;
  return items.sort((left, right) => {
    const leftDate = getDate(left) ?? MAX_DATE;
    const rightDate = getDate(right) ?? MAX_DATE;
    if (leftDate === rightDate) return compareNames(left.mother, right.mother);
    return leftDate < rightDate ? -sign : sign;
  });
}

/** Returns the sections of the Breeding tab, each in display order. */
export function createBreedingOverview(records: BreedingRecords, today: LocalDate) {
  const animalsById = indexById(records.animals);
  const histories = [...groupByMother(records).values()];
  const clutches = histories.flatMap((history) => summarizeClutches(history, animalsById));
  const lays = histories.flatMap((history) => summarizeLay(history, animalsById, today) ?? []);
  return {
    incubating: sortByDate(
      clutches.filter(({ clutch }) => isIncubating(clutch)),
      "ascending",
      ({ expectedHatchDate }) => expectedHatchDate,
    ),
    expecting: sortByDate(
      lays.filter(({ dates }) => dates.length > 0),
      "ascending",
      ({ dates }) => dates[0],
    ),
    paired: sortByDate(
      lays.filter(({ dates }) => dates.length === 0),
      "descending",
      ({ mainEvent }) => getEventDate(mainEvent),
    ),
    past: sortByDate(
      clutches.filter(({ clutch }) => !isIncubating(clutch)),
      "descending",
      ({ clutch }) => clutch.actualHatchDate ?? getEventDate(clutch),
    ),
  };
}
