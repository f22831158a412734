import { router, useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";

import type { Animal } from "@/domain/animal";
import { buildFeedingList, type DueSnapshot } from "@/domain/feeding-list";
import { isDue } from "@/domain/feeding-status";
import {
  findNewestFeeding,
  logDueFeedings,
  undoFeedings,
  type FeedingOutcome,
} from "@/state/commands/feeding-commands";

import { useAction } from "../use-action";
import { useAnimals } from "../use-collection";
import { useNow } from "../use-now";
import { useStore } from "../use-runtime";

/** Keeps its identity across commits, so that a row renders again only when its animal changes. */
export type FeedingActions = {
  logOutcome(animal: Animal, outcome: FeedingOutcome): void;
  logRemaining(): void;
  undo(previousAnimals: readonly Animal[]): void;
  openNewFeeding(animal: Animal): void;
  openLoggedFeeding(animal: Animal): void;
};

type Snapshots = ReadonlyMap<string, DueSnapshot & { isFromBatch: boolean }>;

const NO_SNAPSHOTS: Snapshots = new Map();

/** The actions of the Feeding tab, and the snapshots that they take until the tab is left. */
function useFeedingSession() {
  const store = useStore();
  const runAction = useAction();
  const navigation = useNavigation();
  const [snapshots, setSnapshots] = useState(NO_SNAPSHOTS);
  const isOpeningFormRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener("blur", () => {
        // A form that a row opens also blurs the screen, but does not leave the tab.
        if (!isOpeningFormRef.current) setSnapshots(NO_SNAPSHOTS);
        isOpeningFormRef.current = false;
      }),
    [navigation],
  );

  function takeSnapshots(animals: readonly Animal[], isFromBatch: boolean): string[] {
    const takenAt = new Date();
    const entries = animals
      .filter((animal) => isDue(animal, takenAt))
      .map((animal) => [animal.id, { animal, takenAt, isFromBatch }] as const);
    setSnapshots((current) => new Map([...current, ...entries]));
    return entries.map(([animalId]) => animalId);
  }

  function logDueAnimals(animalIds: readonly string[], outcome: FeedingOutcome): void {
    void runAction(() => {
      const events = logDueFeedings(store, animalIds, outcome);
      if (events.length > 0) store.services.device.playHapticTick();
    });
  }

  const actions: FeedingActions = {
    logOutcome: (animal, outcome) => logDueAnimals(takeSnapshots([animal], false), outcome),
    logRemaining: () => logDueAnimals(takeSnapshots(store.getCollection().animals, true), "ate"),
    undo: (previousAnimals) => void runAction(() => undoFeedings(store, previousAnimals)),
    openNewFeeding(animal) {
      takeSnapshots([animal], false);
      isOpeningFormRef.current = true;
      router.navigate(`/animal/${animal.id}/log/feeding`);
    },
    openLoggedFeeding(animal) {
      const feeding = findNewestFeeding(store, animal.id);
      if (!feeding) return;
      isOpeningFormRef.current = true;
      router.navigate(`/animal/${animal.id}/event/${feeding.id}`);
    },
  };
  return { snapshots, actions };
}

/** `batchAnimals` are the previous states of the animals whose feeding `logRemaining` logged. */
export function useFeedingList() {
  const { snapshots, actions } = useFeedingSession();
  const animals = useAnimals();
  const now = useNow();
  const list = buildFeedingList(animals, snapshots, now);
  const batchAnimals = [...list.sections.overdue, ...list.sections.today].flatMap(
    ({ previousAnimal }) =>
      previousAnimal && snapshots.get(previousAnimal.id)?.isFromBatch ? [previousAnimal] : [],
  );
  return { list, batchAnimals, actions };
}
