import {
  countDaysBetween,
  toClockTime,
  toLocalDate,
  type ClockTime,
  type LocalDate,
} from "@/domain/dates";
import type { WeightUnit } from "@/domain/settings";
import type { DeviceLocale } from "@/services/device";

import { t } from "./index";

export type Formatter = ReturnType<typeof createFormatter>;

/** Returns a function that calls `create` once, on first use. Intl constructors are slow. */
function createLazy<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

function isSameYear(left: LocalDate, right: LocalDate): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** Returns the functions that format dates and numbers for `locale`. */
export function createFormatter({ languageTag, uses24HourClock }: DeviceLocale) {
  // Local dates and times are formatted as UTC, so that no zone shifts them.
  function createDateFormat(options: Intl.DateTimeFormatOptions) {
    const getFormat = createLazy(
      () => new Intl.DateTimeFormat(languageTag, { ...options, timeZone: "UTC" }),
    );
    return (date: LocalDate, time: ClockTime = "12:00") =>
      getFormat().format(new Date(`${date}T${time}:00Z`));
  }

  const formatDayMonth = createDateFormat({ day: "numeric", month: "short" });
  const formatDayMonthYear = createDateFormat({ day: "numeric", month: "short", year: "numeric" });
  const formatWeekday = createDateFormat({ weekday: "short" });
  const formatMonthName = createDateFormat({ month: "long" });
  const formatShortMonth = createDateFormat({ month: "short" });
  const formatMonthYear = createDateFormat({ month: "long", year: "numeric" });
  const formatHourMinute = createDateFormat(
    uses24HourClock
      ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
      : { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
  );
  const getNumberFormat = createLazy(
    () => new Intl.NumberFormat(languageTag, { maximumFractionDigits: 5 }),
  );

  /** "2 Feb", with the year when it is not the year of `today`. */
  function formatDate(date: LocalDate, today: LocalDate): string {
    return isSameYear(date, today) ? formatDayMonth(date) : formatDayMonthYear(date);
  }

  function formatTime(time: ClockTime): string {
    return formatHourMinute("2000-01-01", time);
  }

  /** "Today", "Tomorrow", a weekday within the next six days, or a date. */
  function formatDay(date: LocalDate, today: LocalDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t("format.today");
    if (dayCount === 1) return t("format.tomorrow");
    return dayCount > 1 && dayCount < 7 ? formatWeekday(date) : formatDate(date, today);
  }

  function formatNumber(value: number): string {
    return getNumberFormat().format(value);
  }

  return {
    formatDate,
    formatDay,
    formatNumber,
    formatTime,
    /** "2 Feb" */
    formatDayMonth: (date: LocalDate) => formatDayMonth(date),
    /** "2 Feb 2027" */
    formatFullDate: (date: LocalDate) => formatDayMonthYear(date),
    /** "Tue" */
    formatWeekday: (date: LocalDate) => formatWeekday(date),
    /** "Feb" */
    formatShortMonth: (date: LocalDate) => formatShortMonth(date),

    /** "February", with the year when it is not the year of `today`. */
    formatMonth(date: LocalDate, today: LocalDate): string {
      return isSameYear(date, today) ? formatMonthName(date) : formatMonthYear(date);
    },

    /** "Today 18:00", "Fri 18:00" or "17 Jan 18:00", in the current zone. */
    formatDayTime(instant: Date, today: LocalDate): string {
      return `${formatDay(toLocalDate(instant), today)} ${formatTime(toClockTime(instant))}`;
    },

    /** "today", "tomorrow", "in 23 days", "yesterday" or "3 days ago". */
    formatRelativeDate(date: LocalDate, today: LocalDate): string {
      const dayCount = countDaysBetween(today, date);
      if (dayCount === 0) return t("format.relativeToday");
      if (dayCount === 1) return t("format.relativeTomorrow");
      if (dayCount === -1) return t("format.relativeYesterday");
      return t(dayCount > 0 ? "format.relativeFuture" : "format.relativePast", {
        count: Math.abs(dayCount),
      });
    },

    /** "1,840 g" or "1.84 kg". */
    formatWeight(grams: number, unit: WeightUnit): string {
      return `${formatNumber(unit === "kg" ? grams / 1000 : grams)} ${unit}`;
    },
  };
}
