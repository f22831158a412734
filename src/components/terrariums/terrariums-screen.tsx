import { router } from "expo-router";

import { ScanButton } from "@/components/labels/scan-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from "@/components/ui/floating-add-button";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { TabScreen, useTabBarInset } from "@/components/ui/tab-screen";
import { VirtualList } from "@/components/ui/virtual-list";
import { useTerrariumSummaries } from "@/hooks/terrariums/use-terrarium-summary";
import { t } from "@/i18n";

import { TerrariumCard } from "./terrarium-card";

function openNewTerrariumForm(): void {
  router.navigate("/terrarium/new");
}

export function TerrariumsScreen() {
  const summaries = useTerrariumSummaries();
  const tabBarInset = useTabBarInset();
  return (
    <TabScreen title={t("common.tabs.terrariums")} actions={<ScanButton />}>
      {summaries.length === 0 ? (
        <ScreenScrollView bottomInset={tabBarInset}>
          <EmptyState
            illustration={{ group: "frog" }}
            title={t("terrariums.emptyTitle")}
            message={t("terrariums.emptyMessage")}
          >
            <Button label={t("terrariums.add")} icon="add" onPress={openNewTerrariumForm} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <>
          <VirtualList
            data={summaries}
            keyExtractor={({ terrarium }) => terrarium.id}
            contentContainerStyle={{
              paddingHorizontal: 16,
              paddingBottom: tabBarInset + FLOATING_BUTTON_CLEARANCE,
            }}
            renderItem={({ item }) => <TerrariumCard {...item} />}
          />
          <FloatingAddButton label={t("terrariums.add")} onPress={openNewTerrariumForm} />
        </>
      )}
    </TabScreen>
  );
}
