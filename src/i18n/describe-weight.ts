import { countDaysBetween } from "@/domain/dates";
import { getEventDate, type WeightEvent } from "@/domain/event";
import type { WeightUnit } from "@/domain/settings";
import { convertFromGrams, roundGrams } from "@/domain/weight";
import type { ChartLabelFormat } from "@/domain/weight-chart";

import type { Formatter } from "./formatter";
import { t } from "./index";

const DAYS_PER_YEAR = 365.25;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

/** "+65 g", "−0.02 kg" or "No change". */
export function describeWeightChange(
  changeGrams: number,
  unit: WeightUnit,
  formatter: Formatter,
): string {
  const grams = roundGrams(Math.abs(changeGrams));
  if (grams === 0) return t("care.weight.noChange");
  return `${changeGrams > 0 ? "+" : "−"}${formatter.formatWeight(grams, unit)}`;
}

/** "+15 g in 7 days", "+530 g in 12 months" or "+1,200 g in 4 years". */
export function describeWeightTrend(
  first: WeightEvent,
  last: WeightEvent,
  unit: WeightUnit,
  formatter: Formatter,
): string {
  const change = describeWeightChange(last.grams - first.grams, unit, formatter);
  const dayCount = Math.max(0, countDaysBetween(getEventDate(first), getEventDate(last)));
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  if (dayCount < 60) return t("care.weight.changeOver.day", { change, count: dayCount });
  if (monthCount < 36) return t("care.weight.changeOver.month", { change, count: monthCount });
  return t("care.weight.changeOver.year", { change, count: Math.round(dayCount / DAYS_PER_YEAR) });
}

/** The text alternative of the chart of `weights`, oldest first; undefined when there are none. */
export function describeWeightChart(
  weights: readonly WeightEvent[],
  unit: WeightUnit,
  formatter: Formatter,
): string | undefined {
  const [first] = weights;
  const last = weights.at(-1);
  if (!first || !last) return undefined;
  return t("care.weight.chartSummary", {
    count: weights.length,
    firstWeight: formatter.formatWeight(first.grams, unit),
    firstDate: formatter.formatFullDate(getEventDate(first)),
    lastWeight: formatter.formatWeight(last.grams, unit),
    lastDate: formatter.formatFullDate(getEventDate(last)),
  });
}

export function createChartLabelFormat(unit: WeightUnit, formatter: Formatter): ChartLabelFormat {
  return {
    formatGrams: (grams) => formatter.formatNumber(convertFromGrams(grams, unit)),
    formatDate(date, precision) {
      if (precision === "year") return date.slice(0, 4);
      return precision === "month"
        ? formatter.formatShortMonth(date)
        : formatter.formatDayMonth(date);
    },
  };
}
