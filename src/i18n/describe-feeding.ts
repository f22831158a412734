import type { Animal } from "@/domain/animal";
import { getTimestampDate, toClockTime, type LocalDate } from "@/domain/dates";
import type { Meal } from "@/domain/event";
import type { FeedingStatus } from "@/domain/feeding-status";

import type { Formatter } from "./formatter";
import { t } from "./index";

/** "6 crickets", "20 g pellets", "Fruit flies" or "2 pieces"; undefined for an empty meal. */
export function describeMeal(meal: Meal | undefined, formatter: Formatter): string | undefined {
  if (meal?.quantity === undefined) return meal?.foodType;
  const quantity = formatter.formatNumber(meal.quantity);
  if (meal.quantityUnit === "g") return `${quantity} g ${meal.foodType ?? ""}`.trim();
  return meal.foodType
    ? `${quantity} ${meal.foodType}`
    : t("format.pieces", { count: meal.quantity, quantity });
}

/** "2 days overdue", "Today 18:00", "Paused until 1 Mar" or "No schedule". */
export function describeFeedingStatus(
  status: FeedingStatus,
  today: LocalDate,
  formatter: Formatter,
): string {
  switch (status.kind) {
    case "unscheduled":
      return t("format.unscheduled");
    case "paused":
      return t("format.paused", { date: formatter.formatDate(status.until, today) });
    case "overdue":
      return status.dayCount === 0
        ? t("format.overdueToday", { time: formatter.formatTime(toClockTime(status.dueAt)) })
        : t("format.overdue", { count: status.dayCount });
    case "today":
    case "upcoming":
      return formatter.formatDayTime(status.dueAt, today);
  }
}

/** "Last ate 34 days ago, refused 4 times"; undefined unless the newest feeding is a refusal. */
export function describeRefusals(
  animal: Animal,
  today: LocalDate,
  formatter: Formatter,
): string | undefined {
  if (!animal.refusalRun) return undefined;
  const { count } = animal.refusalRun;
  if (!animal.lastFedAt) return t("animals.refusedCount", { count });
  return t("format.refusing", {
    count,
    when: formatter.formatRelativeDate(getTimestampDate(animal.lastFedAt), today),
  });
}
