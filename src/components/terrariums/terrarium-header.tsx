import { router } from "expo-router";
import { View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Button } from "@/components/ui/button";
import { HeroImage } from "@/components/ui/hero";
import { SectionLabel } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import type { TerrariumSummary } from "@/hooks/terrariums/use-terrarium-summary";
import { useFormatter } from "@/hooks/use-runtime";
import { useIsLargeText } from "@/hooks/use-theme";
import { t } from "@/i18n";
import { describeDimensions } from "@/i18n/describe-terrarium";

import { OccupantBadge } from "./occupant-badge";

export function TerrariumHeader({ terrarium, occupantCount, groups }: TerrariumSummary) {
  const dimensions = describeDimensions(terrarium, useFormatter());
  const isLargeText = useIsLargeText();
  return (
    <>
      <HeroImage record={terrarium} groups={groups} />
      <View className="gap-3 px-4 pb-2.5">
        <View className="gap-1">
          <Text role="heading" variant={isLargeText ? "title" : "headline"}>
            {terrarium.name}
          </Text>
          <AdaptiveRow>
            {dimensions ? (
              <Text variant="data" tone="secondary" className="shrink">
                {dimensions}
              </Text>
            ) : null}
            <OccupantBadge count={occupantCount} />
          </AdaptiveRow>
        </View>
        <Button
          label={t("animals.add")}
          icon="add"
          onPress={() => router.navigate(`/animal/new?terrariumId=${terrarium.id}`)}
        />
        <SectionLabel title={t("terrariums.detail.animals")} className="pt-2" />
      </View>
    </>
  );
}
