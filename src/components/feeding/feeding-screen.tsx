import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PanelSegment, SectionLabel } from "@/components/ui/panel";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { TabScreen, useTabBarInset } from "@/components/ui/tab-screen";
import { VirtualList } from "@/components/ui/virtual-list";
import {
  FEEDING_SECTIONS,
  type FeedingList,
  type FeedingListEntry,
  type FeedingSection,
} from "@/domain/feeding-list";
import { useFeedingList, type FeedingActions } from "@/hooks/feeding/use-feeding-list";
import { useAnimals } from "@/hooks/use-collection";
import { t } from "@/i18n";

import { DueRow } from "./due-row";
import { ProgressCard } from "./progress-card";
import { UpcomingRow } from "./upcoming-row";

type ListItem =
  | { type: "heading"; section: FeedingSection }
  | ({ type: "due" | "upcoming"; isFirst: boolean; isLast: boolean } & FeedingListEntry);

function toListItems({ sections }: FeedingList): ListItem[] {
  return FEEDING_SECTIONS.flatMap((section): ListItem[] => {
    const entries = sections[section];
    const rows = entries.map((entry, index): ListItem => ({
      ...entry,
      type: section === "upcoming" ? "upcoming" : "due",
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    }));
    return rows.length === 0 ? [] : [{ type: "heading", section }, ...rows];
  });
}

function FeedingListItem({ item, actions }: { item: ListItem; actions: FeedingActions }) {
  if (item.type === "heading")
    return (
      <SectionLabel title={t(`feeding.tab.sections.${item.section}`)} className="pb-2.5 pt-5" />
    );
  return (
    <PanelSegment isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === "upcoming" ? (
        <UpcomingRow animal={item.animal} actions={actions} />
      ) : (
        <DueRow
          animal={item.animal}
          previousAnimal={item.previousAnimal}
          isOverdue={item.section === "overdue"}
          actions={actions}
        />
      )}
    </PanelSegment>
  );
}

function NoSchedules() {
  const hasActiveAnimal = useAnimals().some(({ status }) => status === "active");
  return (
    <EmptyState
      illustration={{ group: "snake" }}
      title={t("feeding.tab.emptyTitle")}
      message={t("feeding.tab.emptyMessage")}
    >
      <Button
        label={t(hasActiveAnimal ? "feeding.tab.chooseAnimal" : "animals.add")}
        icon={hasActiveAnimal ? undefined : "add"}
        onPress={() => router.navigate(hasActiveAnimal ? "/" : "/animal/new")}
      />
    </EmptyState>
  );
}

export function FeedingScreen() {
  const { list, batchAnimals, actions } = useFeedingList();
  const tabBarInset = useTabBarInset();

  return (
    <TabScreen title={t("common.tabs.feeding")}>
      {list.nextAnimal ? (
        <VirtualList
          data={toListItems(list)}
          keyExtractor={(item) => (item.type === "heading" ? item.section : item.animal.id)}
          getItemType={(item) => item.type}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: tabBarInset + 24 }}
          ListHeaderComponent={
            <ProgressCard list={list} batchAnimals={batchAnimals} actions={actions} />
          }
          renderItem={({ item }) => <FeedingListItem item={item} actions={actions} />}
        />
      ) : (
        <ScreenScrollView bottomInset={tabBarInset}>
          <NoSchedules />
        </ScreenScrollView>
      )}
    </TabScreen>
  );
}
