import { router } from "expo-router";
import { Pressable, View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { RecordImage } from "@/components/ui/record-image";
import { Text } from "@/components/ui/text";
import type { TerrariumSummary } from "@/hooks/terrariums/use-terrarium-summary";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeDimensions } from "@/i18n/describe-terrarium";

import { OccupantBadge } from "./occupant-badge";

export function TerrariumCard({ terrarium, occupantCount, groups }: TerrariumSummary) {
  const dimensions = describeDimensions(terrarium, useFormatter());
  const countText = t("terrariums.animalCount", { count: occupantCount });
  return (
    <Pressable
      role="button"
      aria-label={[terrarium.name, dimensions, countText].filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/terrarium/${terrarium.id}`)}
      className="mb-3 overflow-hidden rounded-panel border border-border bg-panel active:opacity-80"
    >
      <View className="h-30 bg-input">
        <RecordImage record={terrarium} groups={groups} silhouetteSize={72} />
      </View>
      <AdaptiveRow className="px-3.5 py-3">
        <View className="shrink grow gap-0.5">
          <Text variant="subtitle">{terrarium.name}</Text>
          {dimensions ? (
            <Text variant="dataSmall" tone="secondary">
              {dimensions}
            </Text>
          ) : null}
        </View>
        <OccupantBadge count={occupantCount} />
      </AdaptiveRow>
    </Pressable>
  );
}
