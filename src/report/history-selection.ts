import { addCalendarDays, type LocalDate } from "@/domain/dates";
import { getEventDate, type AnimalEvent, type EventType } from "@/domain/event";

/** Both dates are inclusive. An absent date leaves that end open. */
export type DateRange = { startDate?: LocalDate; endDate?: LocalDate };

export const RANGE_PRESETS = ["all", "month", "quarter", "year"] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };

export function getPresetRange(preset: RangePreset, today: LocalDate): DateRange {
  if (preset === "all") return {};
  return { startDate: addCalendarDays(today, 1 - PRESET_DAY_COUNTS[preset]), endDate: today };
}

export function filterEventsByRange(
  events: readonly AnimalEvent[],
  { startDate, endDate }: DateRange,
): AnimalEvent[] {
  return events.filter((event) => {
    const date = getEventDate(event);
    return (!startDate || date >= startDate) && (!endDate || date <= endDate);
  });
}

/** Returns `range` with each open end replaced by a date that covers `events` and `today`. */
export function closeRange(
  range: DateRange,
  events: readonly AnimalEvent[],
  today: LocalDate,
): Required<DateRange> {
  const dates = events.map(getEventDate);
  const endDate = range.endDate ?? dates.reduce((max, date) => (date > max ? date : max), today);
  const startDate =
    range.startDate ?? dates.reduce((min, date) => (date < min ? date : min), endDate);
  return { startDate, endDate };
}

export function countEventsByType(events: readonly AnimalEvent[]): Record<EventType, number> {
  const counts = { feeding: 0, weight: 0, mating: 0, eggs: 0, molt: 0, illness: 0 };
  for (const event of events) counts[event.type] += 1;
  return counts;
}
