import { differenceInMonths } from "date-fns";

import { countDaysBetween, toInstant, type LocalDate } from "./dates";

export type Age = { unit: "days" | "months" | "years"; count: number };

/** Returns the age in days below 2 months, in months below 2 years, and in years from then on. */
export function calculateAge(birthDate: LocalDate, today: LocalDate): Age {
  const monthCount = differenceInMonths(toInstant(today, "12:00"), toInstant(birthDate, "12:00"));
  if (monthCount < 2)
    return { unit: "days", count: Math.max(0, countDaysBetween(birthDate, today)) };
  if (monthCount < 24) return { unit: "months", count: monthCount };
  return { unit: "years", count: Math.floor(monthCount / 12) };
}
