import type { LaySummary } from "@/domain/breeding/breeding-overview";
import type { DayRange } from "@/domain/breeding/species-hints";
import type { LocalDate } from "@/domain/dates";
import type { EggsEvent } from "@/domain/event";

import type { Formatter } from "./formatter";
import { t } from "./index";
import { joinItems } from "./join-text";

/** "2 Feb and 9 Feb" */
export function describeDates(
  dates: readonly LocalDate[],
  today: LocalDate,
  formatter: Formatter,
): string {
  return joinItems(dates.map((date) => formatter.formatDate(date, today)));
}

/** "Paired with Sol"; undefined for no names. */
export function describePartners(partnerNames: readonly string[]): string | undefined {
  if (partnerNames.length === 0) return undefined;
  return t("breeding.summary.pairedWith", { names: joinItems(partnerNames) });
}

/** "Paired 3 times with Atlas", "Paired once" or "Next clutch with Sol". */
export function describePairings({ matingCount: count, partnerNames }: LaySummary): string {
  const names = joinItems(partnerNames);
  if (count === 0) {
    return names
      ? t("breeding.summary.nextClutchWith", { names })
      : t("breeding.summary.nextClutch");
  }
  return names
    ? t("breeding.summary.pairedTimesWith", { count, names })
    : t("breeding.summary.pairedTimes", { count });
}

/** "9 fertile, 2 infertile", without a count of 0. */
export function describeEggCounts(clutch: Pick<EggsEvent, "fertileCount" | "infertileCount">) {
  return [
    clutch.fertileCount > 0 && t("breeding.summary.fertile", { count: clutch.fertileCount }),
    clutch.infertileCount > 0 && t("breeding.summary.infertile", { count: clutch.infertileCount }),
  ]
    .filter(Boolean)
    .join(", ");
}

/** "55–65 days" or "about 17 days". */
export function describeDayRange([minDays, maxDays]: DayRange): string {
  return minDays === maxDays
    ? t("breeding.hints.aboutDays", { dayCount: minDays })
    : t("breeding.hints.dayRange", { minDays, maxDays });
}
