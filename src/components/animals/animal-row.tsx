import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { AnimalAvatar } from "@/components/ui/record-image";
import { Text } from "@/components/ui/text";
import { joinDetails } from "@/i18n/join-text";

import { useAnimalSummary, type AnimalSummaryProps } from "./use-animal-summary";

export function AnimalRow(props: AnimalSummaryProps) {
  const { animal, terrariumName } = props;
  const { badge, refusalText, pressableProps } = useAnimalSummary(props);
  const subtitle = joinDetails(animal.species, terrariumName);
  return (
    <Pressable
      {...pressableProps}
      className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-input"
    >
      <AnimalAvatar animal={animal} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <Text variant="subtitle" numberOfLines={2} className="shrink">
            {animal.name}
          </Text>
          <Badge {...badge} />
        </View>
        {subtitle ? (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {refusalText ? (
          <Text variant="captionStrong" tone="warning">
            {refusalText}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
