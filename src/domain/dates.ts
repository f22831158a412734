/** `YYYY-MM-DD`. Independent of the time zone, and ordered by string comparison. */
export type LocalDate = string;
/** `HH:mm`, 24-hour clock. */
export type ClockTime = string;
/** ISO 8601 with a UTC offset. */
export type Timestamp = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const FUTURE_GRACE_PERIOD_MS = 5 * MINUTE_MS;

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, "0");
}

/**
 * Returns the instant of `date` at `time` in the current zone. A time that daylight saving skips
 * moves forward, and a repeated time resolves to its first occurrence.
 */
export function toInstant(date: LocalDate, time: ClockTime = "00:00"): Date {
  return new Date(`${date}T${time}:00`);
}

/**
 * Returns `instant` with the UTC offset of the current zone, to the second. Offset 0 is "+00:00",
 * because an import reads "Z" as an unknown zone.
 */
export function toTimestamp(instant: Date): Timestamp {
  const offsetMs = -Math.round(instant.getTimezoneOffset()) * MINUTE_MS;
  const localTime = new Date(instant.getTime() + offsetMs).toISOString().slice(0, 19);
  const offset = getTimestampTime(new Date(Math.abs(offsetMs)).toISOString());
  return `${localTime}${offsetMs < 0 ? "-" : "+"}${offset}`;
}

export function toLocalDate(instant: Date): LocalDate {
  return `${padNumber(instant.getFullYear(), 4)}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

export function toClockTime(instant: Date): ClockTime {
  return `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
}

/** Returns the date at the offset that `timestamp` carries, whatever the current zone. */
export function getTimestampDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

/** Returns the time at the offset that `timestamp` carries, whatever the current zone. */
export function getTimestampTime(timestamp: Timestamp): ClockTime {
  return timestamp.slice(11, 16);
}

/**
 * Returns `timestamp` moved to `date` and `time`. A timestamp that was logged in another zone keeps
 * its offset, so that a change of 5 minutes moves its instant by 5 minutes.
 */
export function moveTimestamp(timestamp: Timestamp, date: LocalDate, time: ClockTime): Timestamp {
  const offset = timestamp.endsWith("Z") ? "+00:00" : timestamp.slice(-6);
  const isInCurrentZone = toTimestamp(new Date(timestamp)).endsWith(offset);
  return isInCurrentZone ? toTimestamp(toInstant(date, time)) : `${date}T${time}:00${offset}`;
}

// `Date.parse` reads a date without a time as UTC, in which every day has the same length.

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return getTimestampDate(new Date(Date.parse(date) + dayCount * DAY_MS).toISOString());
}

/** Returns the number of calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns whether `timestamp` is more than 5 minutes after `now`. */
export function isInFuture(timestamp: Timestamp, now: Date): boolean {
  return Date.parse(timestamp) - now.getTime() > FUTURE_GRACE_PERIOD_MS;
}
