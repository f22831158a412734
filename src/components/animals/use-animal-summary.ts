import { router } from "expo-router";

import type { BadgeProps } from "@/components/ui/badge";
import type { Animal } from "@/domain/animal";
import { toLocalDate } from "@/domain/dates";
import { getFeedingStatus, type FeedingStatus } from "@/domain/feeding-status";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeFeedingStatus } from "@/i18n/describe-feeding";

const STATUS_BADGES: Record<FeedingStatus["kind"], Omit<BadgeProps, "label">> = {
  overdue: { tone: "danger", icon: "alert" },
  today: { tone: "warning", icon: "clock" },
  upcoming: { icon: "clock" },
  paused: { icon: "pause" },
  unscheduled: {},
};

export type AnimalSummaryProps = { animal: Animal; terrariumName?: string; now: Date };

/** Returns what a card and a row both show of `animal`, and the props of their `Pressable`. */
export function useAnimalSummary({ animal, terrariumName, now }: AnimalSummaryProps) {
  const formatter = useFormatter();
  const status = getFeedingStatus(animal, now);
  const isActive = animal.status === "active";
  const badge: BadgeProps = isActive
    ? {
        ...STATUS_BADGES[status.kind],
        label: describeFeedingStatus(status, toLocalDate(now), formatter),
      }
    : { icon: "archive", label: t(`common.status.${animal.status}`) };
  const refusalText =
    isActive && animal.refusalRun
      ? t("animals.refusedCount", { count: animal.refusalRun.count })
      : undefined;
  const accessibilityLabel = [animal.name, animal.species, terrariumName, badge.label, refusalText]
    .filter(Boolean)
    .join(", ");
  const pressableProps = {
    role: "button" as const,
    "aria-label": accessibilityLabel,
    onPress: () => router.navigate(`/animal/${animal.id}`),
  };
  return { badge, refusalText, pressableProps };
}
