import { View } from "react-native";

import { PanelSegment, SectionLabel } from "@/components/ui/panel";
import { useTabBarInset } from "@/components/ui/tab-screen";
import { VirtualList } from "@/components/ui/virtual-list";
import type { ClutchSummary } from "@/domain/breeding/breeding-overview";
import type { BreedingListItem } from "@/hooks/breeding/use-breeding-list";
import type { LayCancellation } from "@/hooks/breeding/use-lay-cancellation";
import { t } from "@/i18n";

import { createClutchActions, createOpenAnimalAction } from "./breeding-actions";
import { IncubatingCard } from "./incubating-card";
import { LayCard } from "./lay-card";
import { PastClutchRow } from "./past-clutch-row";
import type { OpenMenu } from "./use-action-menu";

type BreedingListProps = {
  items: BreedingListItem[];
  layCancellation: LayCancellation;
  openMenu: OpenMenu;
};

export function BreedingList({ items, layCancellation, openMenu }: BreedingListProps) {
  const tabBarInset = useTabBarInset();

  function openClutchMenu({ mother, clutch }: ClutchSummary): void {
    openMenu(mother.name, [...createClutchActions(clutch), createOpenAnimalAction(mother)]);
  }

  function renderItem({ item }: { item: BreedingListItem }) {
    switch (item.type) {
      case "header":
        return (
          <SectionLabel title={t(`breeding.sections.${item.section}`)} className="pb-2.5 pt-2" />
        );
      case "incubating":
        return (
          <View className="pb-3">
            <IncubatingCard summary={item.summary} onPress={() => openClutchMenu(item.summary)} />
          </View>
        );
      case "lay":
        return (
          <View className="pb-3">
            <LayCard summary={item.summary} layCancellation={layCancellation} openMenu={openMenu} />
          </View>
        );
      case "past":
        return (
          <PanelSegment isFirst={item.isFirst} isLast={item.isLast}>
            <PastClutchRow summary={item.summary} onPress={() => openClutchMenu(item.summary)} />
          </PanelSegment>
        );
    }
  }

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: tabBarInset + 24 }}
    />
  );
}
