import { useState } from "react";
import { View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Badge } from "@/components/ui/badge";
import { Panel } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { findById } from "@/domain/collection";
import { getEventDate, type WeightEvent } from "@/domain/event";
import { useSettings } from "@/hooks/use-collection";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeWeightChart, describeWeightTrend } from "@/i18n/describe-weight";

import { getTrendIcon } from "./get-trend-icon";
import { WeightChart } from "./weight-chart";

type WeightCardProps = { weights: readonly WeightEvent[]; first: WeightEvent; last: WeightEvent };

function WeightReadout({ weight, first }: { weight: WeightEvent; first: WeightEvent }) {
  const formatter = useFormatter();
  const { weightUnit } = useSettings();
  return (
    <View accessible className="gap-0.5">
      <Text variant="label" tone="secondary">
        {formatter.formatFullDate(getEventDate(weight))}
      </Text>
      {/* High enough for a badge of two lines, so that the chart stays still during a drag. */}
      <AdaptiveRow className="min-h-10">
        <Text variant="dataHeadline" className="shrink-0">
          {formatter.formatWeight(weight.grams, weightUnit)}
        </Text>
        <View className="shrink flex-row">
          {weight === first ? (
            <Badge label={t("care.weight.firstEntry")} />
          ) : (
            <Badge
              label={describeWeightTrend(first, weight, weightUnit, formatter)}
              icon={getTrendIcon(weight.grams - first.grams)}
              tone={weight.grams > first.grams ? "accent" : "secondary"}
            />
          )}
        </View>
      </AdaptiveRow>
    </View>
  );
}

/** The selected entry, initially `last`, above the chart of `weights`. */
export function WeightCard({ weights, first, last }: WeightCardProps) {
  const formatter = useFormatter();
  const { weightUnit } = useSettings();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedWeight = findById(weights, selectedId) ?? last;
  return (
    <Panel className="gap-2 p-4">
      <WeightReadout weight={selectedWeight} first={first} />
      {weights.length > 1 ? (
        <WeightChart
          weights={weights}
          selectedWeight={selectedWeight}
          summary={describeWeightChart(weights, weightUnit, formatter)}
          onSelect={({ id }) => setSelectedId(id)}
        />
      ) : (
        <Text variant="caption" tone="secondary">
          {t("care.weight.singleEntryHint")}
        </Text>
      )}
    </Panel>
  );
}
