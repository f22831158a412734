import { useState } from "react";

import { animalStatusSchema, type AnimalStatus } from "@/domain/animal";
import { filterAnimals, listAnimals } from "@/domain/animal-search";
import { updateSettings } from "@/state/commands/settings-commands";

import { useAction } from "../use-action";
import { useAnimals, useSettings, useTerrariums } from "../use-collection";
import { useStore } from "../use-runtime";

export function useAnimalList() {
  const store = useStore();
  const runAction = useAction();
  const animals = useAnimals();
  const terrariums = useTerrariums();
  const { animalLayout } = useSettings();
  const [query, setQuery] = useState("");
  const [selectedStatus, setStatus] = useState<AnimalStatus>("active");

  const statusOptions = animalStatusSchema.options.filter(
    (option) => option === "active" || animals.some((animal) => animal.status === option),
  );
  const status = statusOptions.includes(selectedStatus) ? selectedStatus : "active";
  const allEntries = listAnimals(animals, terrariums);

  return {
    entries: filterAnimals(allEntries, status, query),
    hasAnimals: animals.length > 0,
    isSearching: query.trim() !== "",
    query,
    setQuery,
    status,
    statusOptions,
    setStatus,
    layout: animalLayout,
    toggleLayout: () =>
      runAction(() =>
        updateSettings(store, { animalLayout: animalLayout === "grid" ? "list" : "grid" }),
      ),
  };
}
