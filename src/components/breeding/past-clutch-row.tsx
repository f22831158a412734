import { ListRow } from "@/components/ui/list-row";
import { AnimalAvatar } from "@/components/ui/record-image";
import type { ClutchSummary } from "@/domain/breeding/breeding-overview";
import { getEventDate, type EggsEvent } from "@/domain/event";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describePartners } from "@/i18n/describe-breeding";

/** An imported hatch can lack `hatchedCount`. */
function describeOutcome({ hatchedCount, fertileCount, infertileCount }: EggsEvent) {
  if (fertileCount === 0)
    return { value: String(infertileCount), valueCaption: t("breeding.summary.infertileEggs") };
  if (hatchedCount === undefined)
    return { value: String(fertileCount), valueCaption: t("breeding.summary.fertileEggs") };
  return {
    value: t("breeding.summary.hatchedOfFertile", { hatchedCount, fertileCount }),
    valueCaption: t("breeding.summary.hatched"),
  };
}

export function PastClutchRow({ summary, onPress }: { summary: ClutchSummary; onPress(): void }) {
  const { mother, clutch, partnerNames } = summary;
  const { actualHatchDate, hatchedCount } = clutch;
  const today = useToday();
  const formatter = useFormatter();
  const closedKey = hatchedCount === 0 ? "endedOn" : "hatchedOn";
  const dateText = t(`breeding.summary.${actualHatchDate ? closedKey : "laidOn"}`, {
    date: formatter.formatDate(actualHatchDate ?? getEventDate(clutch), today),
  });
  return (
    <ListRow
      title={mother.name}
      titleVariant="subtitle"
      subtitle={[describePartners(partnerNames), dateText].filter(Boolean).join("\n")}
      {...describeOutcome(clutch)}
      leading={<AnimalAvatar animal={mother} />}
      onPress={onPress}
    />
  );
}
