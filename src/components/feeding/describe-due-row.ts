import type { Animal } from "@/domain/animal";
import { countDaysBetween, type LocalDate } from "@/domain/dates";
import { t } from "@/i18n";
import { describeMeal, describeRefusals } from "@/i18n/describe-feeding";
import type { Formatter } from "@/i18n/formatter";

type RowTexts = { meal: string; timing: string; refusals: string | undefined };

export function describeDueAnimal(
  animal: Animal,
  isOverdue: boolean,
  today: LocalDate,
  formatter: Formatter,
): RowTexts {
  const time = formatter.formatTime(animal.feedTime);
  const dayCount = countDaysBetween(animal.nextFeedDate ?? today, today);
  const overdueTiming =
    dayCount === 0
      ? t("feeding.tab.overdueSince", { time })
      : t("format.overdue", { count: dayCount });
  return {
    meal: describeMeal(animal.lastMeal, formatter) ?? animal.species ?? t("feeding.tab.noFood"),
    timing: isOverdue ? overdueTiming : time,
    refusals: describeRefusals(animal, today, formatter),
  };
}

function describeOutcome(animal: Animal, formatter: Formatter): string {
  if (animal.refusalRun) return t("feeding.refused");
  const meal = describeMeal(animal.lastMeal, formatter);
  return meal ? t("feeding.tab.ateMeal", { meal }) : t("feeding.ate");
}

/** Has the same lines as the row of `previousAnimal`, so that the rows below it do not move. */
export function describeLoggedAnimal(
  animal: Animal,
  previousAnimal: Animal,
  today: LocalDate,
  formatter: Formatter,
): RowTexts {
  const day = formatter.formatDay(animal.nextFeedDate ?? today, today);
  return {
    meal: describeOutcome(animal, formatter),
    timing: t("feeding.tab.nextAt", { day, time: formatter.formatTime(animal.feedTime) }),
    refusals:
      previousAnimal.refusalRun &&
      (describeRefusals(animal, today, formatter) ??
        t("feeding.tab.ateAfterRefusals", { count: previousAnimal.refusalRun.count })),
  };
}
