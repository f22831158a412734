import { ListRow } from "@/components/ui/list-row";
import { AnimalAvatar } from "@/components/ui/record-image";
import type { ClutchSummary } from "@/domain/breeding/breeding-overview";
import { getEventDate } from "@/domain/event";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describePartners } from "@/i18n/describe-breeding";

export function PastClutchRow({ summary, onPress }: { summary: ClutchSummary; onPress(): void }) {
  const { mother, clutch, partnerNames } = summary;
  const { actualHatchDate, hatchedCount = 0, fertileCount, infertileCount } = clutch;
  const today = useToday();
  const formatter = useFormatter();
  const closedKey = hatchedCount > 0 ? "hatchedOn" : "endedOn";
  const dateText = t(`breeding.summary.${actualHatchDate ? closedKey : "laidOn"}`, {
    date: formatter.formatDate(actualHatchDate ?? getEventDate(clutch), today),
  });
  return (
    <ListRow
      title={mother.name}
      titleVariant="subtitle"
      subtitle={[describePartners(partnerNames), dateText].filter(Boolean).join("\n")}
      value={
        fertileCount > 0
          ? t("breeding.summary.hatchedOfFertile", { hatchedCount, fertileCount })
          : formatter.formatNumber(infertileCount)
      }
      valueCaption={t(`breeding.summary.${fertileCount > 0 ? "hatched" : "infertileEggs"}`)}
      leading={<AnimalAvatar animal={mother} />}
      onPress={onPress}
    />
  );
}
