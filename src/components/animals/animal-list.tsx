import type { ReactElement } from "react";
import { View } from "react-native";

import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-add-button";
import { PanelSegment } from "@/components/ui/panel";
import { useTabBarInset } from "@/components/ui/tab-screen";
import { VirtualList } from "@/components/ui/virtual-list";
import type { AnimalEntry } from "@/domain/animal-search";
import type { Settings } from "@/domain/settings";
import { useNow } from "@/hooks/use-now";
import { useIsLargeText } from "@/hooks/use-theme";

import { AnimalCard } from "./animal-card";
import { AnimalRow } from "./animal-row";

type AnimalListProps = {
  entries: readonly AnimalEntry[];
  layout: Settings["animalLayout"];
  header: ReactElement;
  emptyState: ReactElement;
};

export function AnimalList({ entries, layout, header, emptyState }: AnimalListProps) {
  const now = useNow();
  const tabBarInset = useTabBarInset();
  const isLargeText = useIsLargeText();
  return (
    <VirtualList
      key={layout}
      data={entries}
      keyExtractor={({ animal }) => animal.id}
      numColumns={layout === "grid" && !isLargeText ? 2 : 1}
      keyboardDismissMode="on-drag"
      // Each item adds 6 of the page margin of 16, which is half of the gap between two cards.
      contentContainerStyle={{
        paddingHorizontal: 10,
        paddingBottom: tabBarInset + FLOATING_BUTTON_CLEARANCE,
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) =>
        layout === "grid" ? (
          <AnimalCard {...item} now={now} />
        ) : (
          <View className={`px-1.5 ${index === 0 ? "pt-1.5" : ""}`}>
            <PanelSegment isFirst={index === 0} isLast={index === entries.length - 1}>
              <AnimalRow {...item} now={now} />
            </PanelSegment>
          </View>
        )
      }
    />
  );
}
