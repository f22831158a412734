import { addDays, differenceInCalendarDays, formatISO } from "date-fns";

/** `YYYY-MM-DD`. Independent of the time zone, and ordered by string comparison. */
export type LocalDate = string;
/** `HH:mm`, 24-hour clock. */
export type ClockTime = string;
/** ISO 8601 with a UTC offset. */
export type Timestamp = string;

const FUTURE_GRACE_PERIOD_MS = 5 * 60_000;

/**
 * Returns the instant of `date` at `time` in the current zone. A time that daylight saving skips
 * moves forward, and a repeated time resolves to its first occurrence.
 */
export function toInstant(date: LocalDate, time: ClockTime = "00:00"): Date {
  return new Date(`${date}T${time}:00`);
}

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: "date" });
}

export function toClockTime(instant: Date): ClockTime {
  return getTimestampTime(toTimestamp(instant));
}

/** Returns `instant` with the UTC offset of the current zone, to the second. */
export function toTimestamp(instant: Date): Timestamp {
  return formatISO(instant);
}

/** Returns the date at the offset that `timestamp` carries, whatever the current zone. */
export function getTimestampDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

/** Returns the time at the offset that `timestamp` carries, whatever the current zone. */
export function getTimestampTime(timestamp: Timestamp): ClockTime {
  return timestamp.slice(11, 16);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toInstant(date, "12:00"), dayCount));
}

/** Returns the number of calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(toInstant(end, "12:00"), toInstant(start, "12:00"));
}

/** Returns whether `timestamp` is more than 5 minutes after `now`. */
export function isInFuture(timestamp: Timestamp, now: Date): boolean {
  return Date.parse(timestamp) - now.getTime() > FUTURE_GRACE_PERIOD_MS;
}
