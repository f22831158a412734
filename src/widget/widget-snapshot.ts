import { getArtworkColors } from "@/constants/theme";
import type { Animal } from "@/domain/animal";
import {
  addCalendarDays,
  countDaysBetween,
  toClockTime,
  toInstant,
  toLocalDate,
  type LocalDate,
} from "@/domain/dates";
import { compareByNextFeeding } from "@/domain/feeding-status";
import { createRecordLink } from "@/domain/record-link";
import { getSpeciesGroup, type SpeciesGroup } from "@/domain/species";
import { t } from "@/i18n";
import type { Formatter } from "@/i18n/formatter";
import type { WidgetFeeding, WidgetSnapshot } from "@/services/widget-publisher";

/** The fields of an animal that the widget depends on. */
export type WidgetAnimal = WidgetSnapshot["animals"][number] & { group: SpeciesGroup };

const DAYS_PER_WEEK = 7;

/**
 * The days, counted from the due date, on which the due text changes: to the weekday, to
 * "Tomorrow", to "Today", to "Overdue since" the weekday, and to "Overdue since" the date.
 */
const TEXT_CHANGE_DAY_OFFSETS = [1 - DAYS_PER_WEEK, -1, 0, 1, DAYS_PER_WEEK];

/** Returns the two scheduled animals that are due soonest, in one pass over `animals`. */
export function selectWidgetAnimals(animals: readonly Animal[]): WidgetAnimal[] {
  let first: Animal | undefined;
  let second: Animal | undefined;
  for (const animal of animals) {
    if (second && compareByNextFeeding(animal, second) >= 0) continue;
    if (first && compareByNextFeeding(animal, first) >= 0) {
      second = animal;
    } else {
      second = first;
      first = animal;
    }
  }
  return [first, second].flatMap((animal) => {
    if (!animal?.nextFeedAt) return [];
    const { id, name, nextFeedAt, species } = animal;
    return { id, name, nextFeedAt, group: getSpeciesGroup(species) };
  });
}

function describeOverdue(dueAt: Date, today: LocalDate, formatter: Formatter): string {
  const dueDate = toLocalDate(dueAt);
  const dayCount = countDaysBetween(dueDate, today);
  if (dayCount === 0)
    return t("widget.overdueSince", { when: formatter.formatTime(toClockTime(dueAt)) });
  const day =
    dayCount < DAYS_PER_WEEK
      ? formatter.formatWeekday(dueDate)
      : formatter.formatDate(dueDate, today);
  return t("widget.overdueSince", { when: day });
}

function createFeeding(animal: WidgetAnimal, now: Date, formatter: Formatter): WidgetFeeding {
  const dueAt = new Date(animal.nextFeedAt);
  const today = toLocalDate(now);
  const isOverdue = now > dueAt;
  return {
    name: animal.name,
    url: createRecordLink({ kind: "animal", id: animal.id }),
    dueAt: dueAt.getTime(),
    dueText: isOverdue
      ? describeOverdue(dueAt, today, formatter)
      : formatter.formatDayTime(dueAt, today),
    isOverdue,
    artwork: { imageName: `widget_${animal.group}`, ...getArtworkColors(animal.id) },
  };
}

/** Returns the epoch milliseconds at which the due text of `animal` changes. */
function listTextChangeTimes(animal: WidgetAnimal): number[] {
  const dueAt = new Date(animal.nextFeedAt);
  const dueDate = toLocalDate(dueAt);
  const midnights = TEXT_CHANGE_DAY_OFFSETS.map((offset) =>
    toInstant(addCalendarDays(dueDate, offset)).getTime(),
  );
  // 1 ms after the due time, because a feeding is overdue at `now > nextFeedAt`.
  return [...midnights, dueAt.getTime() + 1];
}

/** Returns a snapshot whose timeline stays correct from `now` on, without the app running. */
export function createWidgetSnapshot(
  animals: readonly WidgetAnimal[],
  now: Date,
  formatter: Formatter,
): WidgetSnapshot {
  const changeTimes = [...new Set(animals.flatMap(listTextChangeTimes))]
    .filter((time) => time > now.getTime())
    .sort((left, right) => left - right);
  return {
    animals: animals.map(({ id, name, nextFeedAt }) => ({ id, name, nextFeedAt })),
    timeline: [now.getTime(), ...changeTimes].map((startsAt) => ({
      startsAt,
      feedings: animals.map((animal) => createFeeding(animal, new Date(startsAt), formatter)),
    })),
  };
}
