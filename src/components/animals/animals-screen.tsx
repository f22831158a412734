import { router } from "expo-router";
import { View } from "react-native";

import { ScanButton } from "@/components/labels/scan-button";
import { ReminderBanner } from "@/components/reminders/reminder-banner";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingAddButton } from "@/components/ui/floating-add-button";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { SearchField } from "@/components/ui/search-field";
import { TabScreen, useTabBarInset } from "@/components/ui/tab-screen";
import { useAnimalList } from "@/hooks/animals/use-animal-list";
import { t } from "@/i18n";

import { AnimalList } from "./animal-list";

function openAnimalForm(): void {
  router.navigate("/animal/new");
}

export function AnimalsScreen() {
  const list = useAnimalList();
  const tabBarInset = useTabBarInset();

  if (!list.hasAnimals) {
    return (
      <TabScreen title={t("common.tabs.animals")} actions={<ScanButton />}>
        <ScreenScrollView bottomInset={tabBarInset}>
          <ReminderBanner />
          <EmptyState
            illustration={{ group: "lizard" }}
            title={t("animals.emptyTitle")}
            message={t("animals.emptyMessage")}
          >
            <Button label={t("animals.add")} icon="add" onPress={openAnimalForm} />
          </EmptyState>
        </ScreenScrollView>
      </TabScreen>
    );
  }

  const isGrid = list.layout === "grid";
  const actions = (
    <>
      <IconButton
        icon={isGrid ? "list" : "grid"}
        label={t(isGrid ? "animals.showList" : "animals.showGrid")}
        onPress={list.toggleLayout}
      />
      <ScanButton />
    </>
  );
  const header = (
    <View className="gap-1 px-1.5">
      <ReminderBanner />
      {list.statusOptions.length > 1 && (
        <ChipGroup>
          {list.statusOptions.map((status) => (
            <Chip
              key={status}
              label={t(`animals.filter.${status}`)}
              isSelected={status === list.status}
              onPress={() => list.setStatus(status)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
  const emptyState = list.isSearching ? (
    <EmptyState
      illustration={{ icon: "search" }}
      title={t("animals.noMatchTitle")}
      message={t("animals.noMatchMessage")}
    >
      <Button label={t("animals.clearSearch")} variant="tonal" onPress={() => list.setQuery("")} />
    </EmptyState>
  ) : (
    <EmptyState
      illustration={{ icon: "archive" }}
      title={t("animals.noneActiveTitle")}
      message={t("animals.noneActiveMessage")}
    />
  );

  return (
    <TabScreen title={t("common.tabs.animals")} actions={actions}>
      <View className="px-4 pb-2">
        <SearchField
          placeholder={t("animals.searchPlaceholder")}
          value={list.query}
          onChange={list.setQuery}
        />
      </View>
      <AnimalList
        entries={list.entries}
        layout={list.layout}
        header={header}
        emptyState={emptyState}
      />
      <FloatingAddButton label={t("animals.add")} onPress={openAnimalForm} />
    </TabScreen>
  );
}
