import { router } from "expo-router";
import { useState } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { TabScreen, useTabBarInset } from "@/components/ui/tab-screen";
import { sortMotherCandidates } from "@/domain/breeding/partner-candidates";
import type { BreedingEvent } from "@/domain/event";
import { useBreedingList } from "@/hooks/breeding/use-breeding-list";
import { useAnimals } from "@/hooks/use-collection";
import { useSheet } from "@/hooks/use-sheet";
import { t } from "@/i18n";

import { createAnimalOption } from "./animal-option";
import { openNewEventForm } from "./breeding-actions";
import { BreedingList } from "./breeding-list";
import { useActionMenu } from "./use-action-menu";

type BreedingEmptyStateProps = { hasAnimals: boolean; logActions: SheetAction[] };

function BreedingEmptyState({ hasAnimals, logActions }: BreedingEmptyStateProps) {
  const tabBarInset = useTabBarInset();
  return (
    <ScreenScrollView bottomInset={tabBarInset}>
      <EmptyState
        illustration={{ group: "tortoise" }}
        title={t("breeding.empty.title")}
        message={t(`breeding.empty.${hasAnimals ? "message" : "noAnimalsMessage"}`)}
      >
        {hasAnimals ? (
          logActions.map((action, index) => (
            <Button key={action.label} {...action} variant={index === 0 ? "primary" : "tonal"} />
          ))
        ) : (
          <Button
            label={t("animals.add")}
            icon="add"
            onPress={() => router.navigate("/animal/new")}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}

export function BreedingScreen() {
  const { items, layCancellation } = useBreedingList();
  const animals = useAnimals();
  const candidateOptions = sortMotherCandidates(animals).map(createAnimalOption);
  const hasAnimals = candidateOptions.length > 0;
  const { openMenu, sheetProps } = useActionMenu();
  const animalSheet = useSheet();
  const [eventType, setEventType] = useState<BreedingEvent["type"]>("mating");

  function chooseAnimal(type: BreedingEvent["type"]): void {
    setEventType(type);
    animalSheet.open();
  }

  const logActions: SheetAction[] = [
    {
      label: t("breeding.actions.logMating"),
      icon: "mating",
      onPress: () => chooseAnimal("mating"),
    },
    { label: t("breeding.actions.logEggs"), icon: "eggs", onPress: () => chooseAnimal("eggs") },
  ];
  const addLabel = t("breeding.actions.add");

  return (
    <TabScreen
      title={t("common.tabs.breeding")}
      actions={
        hasAnimals && (
          <IconButton icon="add" label={addLabel} onPress={() => openMenu(addLabel, logActions)} />
        )
      }
    >
      {items.length > 0 ? (
        <BreedingList items={items} layCancellation={layCancellation} openMenu={openMenu} />
      ) : (
        <BreedingEmptyState hasAnimals={hasAnimals} logActions={logActions} />
      )}
      <ActionSheet {...sheetProps} />
      <OptionSheet
        controller={animalSheet}
        title={t(`breeding.actions.chooseAnimal.${eventType}`)}
        options={candidateOptions}
        onSelect={(animalId) =>
          animalSheet.closeAndRun(() => openNewEventForm(animalId, eventType))
        }
      />
    </TabScreen>
  );
}
