import { ResultRow } from "@/components/form/result-row";
import type { Animal } from "@/domain/animal";
import { toClockTime } from "@/domain/dates";
import { getFeedingStatus } from "@/domain/feeding-status";
import { useNow, useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeFeedingStatus } from "@/i18n/describe-feeding";

/** Shows the next feeding of `animal`, which holds the result of a form's draft. */
export function NextFeedingRow({ animal }: { animal: Animal }) {
  const formatter = useFormatter();
  const today = useToday();
  const status = getFeedingStatus(animal, useNow());
  const { nextFeedDate, nextFeedAt } = animal;

  if (!nextFeedDate || !nextFeedAt) {
    return (
      <ResultRow
        icon="info"
        title={t("feeding.next.unscheduled")}
        caption={t(
          animal.status === "active" ? "feeding.next.noInterval" : "feeding.next.inactive",
        )}
      />
    );
  }
  return (
    <ResultRow
      icon="calendar"
      title={t("feeding.next.title", {
        weekday: formatter.formatWeekday(nextFeedDate),
        date: formatter.formatDate(nextFeedDate, today),
        time: formatter.formatTime(toClockTime(new Date(nextFeedAt))),
      })}
      caption={
        status.kind === "overdue" || status.kind === "paused"
          ? describeFeedingStatus(status, today, formatter)
          : t("feeding.next.due", { when: formatter.formatRelativeDate(nextFeedDate, today) })
      }
    />
  );
}
