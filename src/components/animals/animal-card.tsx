import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { RecordImage } from "@/components/ui/record-image";
import { Text } from "@/components/ui/text";
import { getSpeciesGroup } from "@/domain/species";
import { useIsNarrowWindow } from "@/hooks/use-theme";

import { useAnimalSummary, type AnimalSummaryProps } from "./use-animal-summary";

export function AnimalCard(props: AnimalSummaryProps) {
  const { animal, terrariumName } = props;
  const { badge, refusalText, pressableProps } = useAnimalSummary(props);
  const isNarrow = useIsNarrowWindow();
  return (
    <Pressable
      {...pressableProps}
      className="m-1.5 grow overflow-hidden rounded-panel border border-border bg-panel active:opacity-80"
    >
      <View className="h-32 bg-input">
        <RecordImage
          record={animal}
          groups={[getSpeciesGroup(animal.species)]}
          silhouetteSize={84}
        />
      </View>
      <View className="grow justify-between gap-2 px-3 pb-3 pt-2.5">
        <View>
          <Text variant="subtitle" numberOfLines={2}>
            {animal.name}
          </Text>
          {animal.species ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {animal.species}
            </Text>
          ) : null}
          {terrariumName ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {terrariumName}
            </Text>
          ) : null}
          {refusalText ? (
            <Text variant="captionStrong" tone="warning">
              {refusalText}
            </Text>
          ) : null}
        </View>
        <View className="flex-row">
          <Badge {...badge} icon={isNarrow ? undefined : badge.icon} />
        </View>
      </View>
    </Pressable>
  );
}
