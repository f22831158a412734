import { StatTile } from "@/components/ui/stat-tile";
import type { Animal } from "@/domain/animal";
import { toLocalDate } from "@/domain/dates";
import { getFeedingStatus } from "@/domain/feeding-status";
import { useNow } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { joinDetails } from "@/i18n/join-text";
import { describeFeedingStatus } from "@/i18n/describe-feeding";

const STATUS_TONES = {
  overdue: "danger",
  today: "warning",
  upcoming: "primary",
  paused: "primary",
} as const;

export function NextFeedingTile({ animal }: { animal: Animal }) {
  const now = useNow();
  const formatter = useFormatter();
  const status = getFeedingStatus(animal, now);
  const label = t("animals.detail.nextFeeding");

  if (status.kind === "unscheduled") {
    const caption =
      animal.status === "active"
        ? t("animals.detail.noScheduleHint")
        : t(`common.status.${animal.status}`);
    return (
      <StatTile
        label={label}
        value={t("animals.detail.noSchedule")}
        tone="secondary"
        caption={caption}
      />
    );
  }
  return (
    <StatTile
      label={label}
      value={
        status.kind === "paused"
          ? t("animals.detail.paused")
          : describeFeedingStatus(status, toLocalDate(now), formatter)
      }
      tone={STATUS_TONES[status.kind]}
      caption={joinDetails(
        t("format.interval", { count: animal.feedIntervalDays }),
        !animal.remindersOn && t("animals.detail.remindersOff"),
      )}
    />
  );
}
