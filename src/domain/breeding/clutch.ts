import { addCalendarDays, countDaysBetween, type LocalDate } from "../dates";
import { getEventDate, type EggsEvent } from "../event";

export const MAX_INCUBATION_DAYS = 730;

export function isHatchRecorded(clutch: EggsEvent): boolean {
  return clutch.actualHatchDate !== undefined;
}

export function isIncubating(clutch: EggsEvent): boolean {
  return clutch.fertileCount > 0 && !isHatchRecorded(clutch);
}

/** Returns undefined unless `incubationDays` is from 1 to `MAX_INCUBATION_DAYS`. */
export function calculateHatchDate(
  layDate: LocalDate,
  incubationDays: number | undefined,
): LocalDate | undefined {
  return incubationDays && incubationDays >= 1 && incubationDays <= MAX_INCUBATION_DAYS
    ? addCalendarDays(layDate, incubationDays)
    : undefined;
}

/** An imported clutch can have `expectedHatchDate` without `incubationDays`, or the reverse. */
export function getExpectedHatchDate(clutch: EggsEvent): LocalDate | undefined {
  return (
    calculateHatchDate(getEventDate(clutch), clutch.incubationDays) ?? clutch.expectedHatchDate
  );
}

/** Returns the expected duration of the incubation in days, if it is at least 1. */
export function getIncubationDays(clutch: EggsEvent): number | undefined {
  const hatchDate = getExpectedHatchDate(clutch);
  const dayCount = hatchDate ? countDaysBetween(getEventDate(clutch), hatchDate) : 0;
  return dayCount >= 1 ? dayCount : undefined;
}

/** Returns the incubation days of the newest clutch that has any: actual if it hatched. */
export function findLastIncubationDays(clutches: readonly EggsEvent[]): number | undefined {
  return clutches
    .map((clutch) =>
      clutch.actualHatchDate && clutch.hatchedCount
        ? countDaysBetween(getEventDate(clutch), clutch.actualHatchDate)
        : getIncubationDays(clutch),
    )
    .findLast((dayCount) => dayCount && dayCount >= 1 && dayCount <= MAX_INCUBATION_DAYS);
}
