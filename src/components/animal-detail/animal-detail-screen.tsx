import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHeroScroll } from "@/components/ui/hero";
import { PanelSegment, SectionLabel } from "@/components/ui/panel";
import { VirtualList } from "@/components/ui/virtual-list";
import type { Animal } from "@/domain/animal";
import type { TimelineItem } from "@/domain/timeline";
import { useEventContext, useTimeline } from "@/hooks/animals/use-timeline";
import { useToday } from "@/hooks/use-now";

import { AnimalHeader } from "./animal-header";
import { AnimalToolbar } from "./animal-toolbar";
import { EventRow } from "./event-row";
import { TimelineHeader } from "./timeline-header";

export function AnimalDetailScreen({ animal }: { animal: Animal }) {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const timeline = useTimeline(animal.id);
  const context = useEventContext(animal.id);
  const { isCollapsed, onScroll } = useHeroScroll();

  function renderItem({ item }: { item: TimelineItem }) {
    return (
      <View className="px-4">
        {item.kind === "month" ? (
          <SectionLabel
            title={context.formatter.formatMonth(item.date, today)}
            className="pb-2.5 pt-5"
          />
        ) : (
          <PanelSegment isFirst={item.isFirst} isLast={item.isLast}>
            <EventRow event={item.event} previousGrams={item.previousGrams} context={context} />
          </PanelSegment>
        )}
      </View>
    );
  }

  return (
    <View className="flex-1 bg-background">
      <AnimalToolbar animal={animal} isCollapsed={isCollapsed} />
      <VirtualList
        data={timeline.items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
        ListHeaderComponent={
          <>
            <AnimalHeader animal={animal} />
            <TimelineHeader animal={animal} timeline={timeline} />
          </>
        }
      />
    </View>
  );
}
