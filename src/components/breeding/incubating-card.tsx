import { Pressable, View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Badge } from "@/components/ui/badge";
import { Panel } from "@/components/ui/panel";
import { ProgressBar } from "@/components/ui/progress-bar";
import { AnimalAvatar } from "@/components/ui/record-image";
import { Text } from "@/components/ui/text";
import type { ClutchSummary } from "@/domain/breeding/breeding-overview";
import { getIncubationDays } from "@/domain/breeding/clutch";
import { countDaysBetween } from "@/domain/dates";
import { getEventDate } from "@/domain/event";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { useIsLargeText } from "@/hooks/use-theme";
import { t } from "@/i18n";
import { describeEggCounts, describePartners } from "@/i18n/describe-breeding";

import { createHatchAction } from "./breeding-actions";
import { CardButton } from "./card-button";
import { EggRow } from "./egg-row";

/** From this many days before the hatch date, the card is highlighted and has its button. */
const DUE_SOON_DAYS = 7;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

type IncubationDatesProps = { layDateText: string; progressText: string; hatchDateText: string };

function IncubationDates({ layDateText, progressText, hatchDateText }: IncubationDatesProps) {
  const [layLabel, progress, hatchLabel] = [
    t("breeding.summary.laid"),
    progressText,
    t("breeding.expected.hatchDate"),
  ].map((text) => (
    <Text key={text} variant="caption" tone="secondary" className="shrink">
      {text}
    </Text>
  ));
  const layDate = <Text variant="data">{layDateText}</Text>;
  const hatchDate = <Text variant="data">{hatchDateText}</Text>;

  if (useIsLargeText()) {
    return (
      <View className="gap-2">
        {progress}
        <View>
          {layLabel}
          {layDate}
        </View>
        <View>
          {hatchLabel}
          {hatchDate}
        </View>
      </View>
    );
  }
  return (
    <View>
      <View className="flex-row justify-between gap-2">
        {layLabel}
        {progress}
        {hatchLabel}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {layDate}
        {hatchDate}
      </View>
    </View>
  );
}

export function IncubatingCard({ summary, onPress }: { summary: ClutchSummary; onPress(): void }) {
  const { mother, clutch, expectedHatchDate, partnerNames } = summary;
  const today = useToday();
  const formatter = useFormatter();

  const layDate = getEventDate(clutch);
  const day = Math.max(0, countDaysBetween(layDate, today));
  const total = getIncubationDays(clutch);
  const isDueSoon = total === undefined || total - day <= DUE_SOON_DAYS;
  const subtitle = describePartners(partnerNames) ?? mother.species;
  const progressText = total
    ? t("breeding.summary.dayOfTotal", { day, total })
    : t("breeding.summary.day", { day });
  const hatchDateText = expectedHatchDate
    ? formatter.formatDate(expectedHatchDate, today)
    : t("form.notSet");
  const countdown = expectedHatchDate && formatter.formatRelativeDate(expectedHatchDate, today);
  const accessibilityLabel = [
    mother.name,
    subtitle,
    describeEggCounts(clutch),
    progressText,
    `${t("breeding.expected.hatchDate")} ${hatchDateText}`,
    countdown,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Panel>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        className="gap-2.5 p-3.5 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <AnimalAvatar animal={mother} />
          <AdaptiveRow className="flex-1">
            <View className="shrink grow">
              <Text variant="subtitle" numberOfLines={3}>
                {mother.name}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {countdown ? (
              <View className="flex-row">
                <Badge
                  label={capitalizeText(countdown)}
                  tone={isDueSoon ? "warning" : "secondary"}
                />
              </View>
            ) : null}
          </AdaptiveRow>
        </View>
        <EggRow clutch={clutch} />
        {total !== undefined && <ProgressBar label={progressText} fraction={day / total} />}
        <IncubationDates
          layDateText={formatter.formatDate(layDate, today)}
          progressText={progressText}
          hatchDateText={hatchDateText}
        />
      </Pressable>
      {isDueSoon && (
        <CardButton
          action={createHatchAction(clutch)}
          mother={mother}
          variant={total ? "primary" : "tonal"}
          className="mx-3.5 mb-3.5"
        />
      )}
    </Panel>
  );
}
