import { router } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnimalRow } from "@/components/animals/animal-row";
import { HeroBar, useHeroScroll } from "@/components/ui/hero";
import { IconButton } from "@/components/ui/icon-button";
import { Panel, PanelSegment, Section } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { VirtualList } from "@/components/ui/virtual-list";
import type { Terrarium } from "@/domain/terrarium";
import { useTerrariumDeletion } from "@/hooks/terrariums/use-terrarium-deletion";
import { useOccupants } from "@/hooks/terrariums/use-terrarium-summary";
import { useNow } from "@/hooks/use-now";
import { t } from "@/i18n";

import { TerrariumHeader } from "./terrarium-header";

function NoOccupants() {
  return (
    <Panel className="mx-4 px-6 py-5">
      <Text tone="secondary" className="text-center">
        {t("terrariums.detail.noAnimals")}
      </Text>
    </Panel>
  );
}

function Notes({ text }: { text: string }) {
  return (
    <View className="px-4 pt-3">
      <Section title={t("terrariums.form.notes")}>
        <Panel className="px-3.5 py-3">
          <Text selectable>{text}</Text>
        </Panel>
      </Section>
    </View>
  );
}

export function TerrariumDetailScreen({ terrarium }: { terrarium: Terrarium }) {
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { isCollapsed, onScroll } = useHeroScroll();
  const { occupants, groups } = useOccupants(terrarium.id);
  const requestDeletion = useTerrariumDeletion(terrarium, occupants.length);
  return (
    <View className="flex-1 bg-background">
      <HeroBar title={terrarium.name} isCollapsed={isCollapsed}>
        <IconButton
          icon="qrCode"
          label={t("labels.qr.title")}
          onPress={() => router.navigate(`/terrarium/${terrarium.id}/qr`)}
        />
        <IconButton
          icon="edit"
          label={t("common.edit")}
          onPress={() => router.navigate(`/terrarium/${terrarium.id}/edit`)}
        />
        <IconButton
          icon="delete"
          label={t("terrariums.deletion.action")}
          onPress={() => void requestDeletion()}
        />
      </HeroBar>
      <VirtualList
        data={occupants}
        keyExtractor={(animal) => animal.id}
        onScroll={onScroll}
        contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
        ListHeaderComponent={
          <TerrariumHeader terrarium={terrarium} occupantCount={occupants.length} groups={groups} />
        }
        ListEmptyComponent={NoOccupants}
        ListFooterComponent={terrarium.notes ? <Notes text={terrarium.notes} /> : null}
        renderItem={({ item, index }) => (
          <View className="px-4">
            <PanelSegment isFirst={index === 0} isLast={index === occupants.length - 1}>
              <AnimalRow animal={item} now={now} />
            </PanelSegment>
          </View>
        )}
      />
    </View>
  );
}
