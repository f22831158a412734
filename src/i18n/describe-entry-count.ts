import type { Formatter } from "./formatter";
import { t } from "./index";

/** "1 entry" or "1,000 entries". */
export function describeEntryCount(count: number, formatter: Formatter): string {
  return t("report.entryCount", { count, formattedCount: formatter.formatNumber(count) });
}
