import type { Animal } from "./animal";
import { countDaysBetween, toLocalDate, type LocalDate } from "./dates";
import { compareNames } from "./text";

export type FeedingStatus =
  | { kind: "unscheduled" }
  | { kind: "paused"; until: LocalDate }
  /** `dayCount` is 0 on the due date itself. */
  | { kind: "overdue"; dayCount: number; dueAt: Date }
  | { kind: "today"; dueAt: Date }
  | { kind: "upcoming"; dayCount: number; dueAt: Date };

export function getFeedingStatus(animal: Animal, now: Date): FeedingStatus {
  if (!animal.nextFeedDate || !animal.nextFeedAt) return { kind: "unscheduled" };
  const today = toLocalDate(now);
  if (animal.pausedUntil && animal.pausedUntil > today)
    return { kind: "paused", until: animal.pausedUntil };

  const dueAt = new Date(animal.nextFeedAt);
  const dayCount = countDaysBetween(today, animal.nextFeedDate);
  if (now > dueAt) return { kind: "overdue", dayCount: Math.abs(dayCount), dueAt };
  return dayCount === 0 ? { kind: "today", dueAt } : { kind: "upcoming", dayCount, dueAt };
}

/** Returns whether `animal` is due today or overdue. */
export function isDue(animal: Animal, now: Date): boolean {
  return animal.nextFeedDate !== undefined && animal.nextFeedDate <= toLocalDate(now);
}

/** Orders by `nextFeedAt`, unscheduled animals last, then by name. */
export function compareByNextFeeding(left: Animal, right: Animal): number {
  if (left.nextFeedAt === right.nextFeedAt) return compareNames(left, right);
  if (!left.nextFeedAt) return 1;
  if (!right.nextFeedAt) return -1;
  // Both values come from `toISOString`, so string order is time order.
  return left.nextFeedAt < right.nextFeedAt ? -1 : 1;
}
