import { router } from "expo-router";
import { View } from "react-native";

import { OpenIllnessList } from "@/components/health/open-illness-list";
import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { HeroImage } from "@/components/ui/hero";
import { LastWeightTile } from "@/components/weight/last-weight-tile";
import type { Animal } from "@/domain/animal";
import { getSpeciesGroup } from "@/domain/species";
import { t } from "@/i18n";

import { AnimalIdentity } from "./animal-identity";
import { FeedingNotices } from "./feeding-notices";
import { LogEventButton } from "./log-event-button";
import { NextFeedingTile } from "./next-feeding-tile";

export function AnimalHeader({ animal }: { animal: Animal }) {
  return (
    <>
      <HeroImage record={animal} groups={[getSpeciesGroup(animal.species)]} />
      <View className="-mt-2 gap-3 px-4 pb-3">
        <AnimalIdentity animal={animal} />
        <Columns>
          <NextFeedingTile animal={animal} />
          <LastWeightTile animal={animal} />
        </Columns>
        <FeedingNotices animal={animal} />
        <OpenIllnessList animal={animal} />
        <Columns>
          <Button
            label={t("timeline.logFeeding")}
            icon="feeding"
            className="grow"
            onPress={() => router.navigate(`/animal/${animal.id}/log/feeding`)}
          />
          <LogEventButton animal={animal} />
        </Columns>
      </View>
    </>
  );
}
