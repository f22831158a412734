import { StatTile } from "@/components/ui/stat-tile";
import type { Animal } from "@/domain/animal";
import { getEventDate } from "@/domain/event";
import { useSettings } from "@/hooks/use-collection";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { useWeights } from "@/hooks/weight/use-weights";
import { t } from "@/i18n";
import { describeWeightTrend } from "@/i18n/describe-weight";

export function LastWeightTile({ animal }: { animal: Animal }) {
  const formatter = useFormatter();
  const today = useToday();
  const { weightUnit } = useSettings();
  const weights = useWeights(animal.id);
  const last = weights.at(-1);
  const previous = weights.at(-2);
  const label = t("care.weight.last");

  if (!last) return <StatTile label={label} value={t("care.weight.none")} tone="secondary" />;
  const caption = previous
    ? describeWeightTrend(previous, last, weightUnit, formatter)
    : formatter.formatDate(getEventDate(last), today);
  return (
    <StatTile
      label={label}
      value={formatter.formatWeight(last.grams, weightUnit)}
      caption={caption}
    />
  );
}
