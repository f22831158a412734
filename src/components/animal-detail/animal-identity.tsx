import { router } from "expo-router";
import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { calculateAge } from "@/domain/age";
import type { Animal } from "@/domain/animal";
import { useTerrarium } from "@/hooks/use-collection";
import { useToday } from "@/hooks/use-now";
import { t } from "@/i18n";
import { joinDetails } from "@/i18n/join-text";

import { SexSymbol } from "./sex-symbol";

const MAX_HEADLINE_LENGTH = 24;

export function AnimalIdentity({ animal }: { animal: Animal }) {
  const today = useToday();
  const terrarium = useTerrarium(animal.terrariumId);
  const age =
    animal.birthDate && animal.status !== "deceased"
      ? calculateAge(animal.birthDate, today)
      : undefined;
  const subtitle = joinDetails(
    animal.species,
    age && t(`animals.age.${age.unit}`, { count: age.count }),
  );

  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-2">
          <Text
            role="heading"
            variant={animal.name.length > MAX_HEADLINE_LENGTH ? "title" : "headline"}
            className="shrink"
          >
            {animal.name}
          </Text>
          {animal.sex !== "unknown" && (
            <View accessible role="img" aria-label={t(`common.sex.${animal.sex}`)}>
              <SexSymbol sex={animal.sex} />
            </View>
          )}
        </View>
        {terrarium && (
          <Pressable
            role="link"
            aria-label={t("animals.detail.openTerrarium", { name: terrarium.name })}
            onPress={() => router.navigate(`/terrarium/${terrarium.id}`)}
            className="min-h-11 shrink flex-row items-center active:opacity-70"
          >
            <Badge label={terrarium.name} tone="accent" icon="terrarium" />
          </Pressable>
        )}
      </View>
      {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
    </View>
  );
}
