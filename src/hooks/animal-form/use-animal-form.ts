import { useState } from "react";
import { useWatch } from "react-hook-form";

import type { Animal } from "@/domain/animal";
import { toInstant, toTimestamp } from "@/domain/dates";
import { applyAnimalEdit, deriveSchedule } from "@/domain/feeding-schedule";
import { suggestSpecies } from "@/domain/species";
import { createBlankAnimal, saveAnimal } from "@/state/commands/save-animal";

import { useRecordForm } from "../forms/use-record-form";
import { useAnimals, useTerrarium } from "../use-collection";
import { useNow } from "../use-now";
import { useStore } from "../use-runtime";
import { animalFormSchema, toAnimalDraft } from "./animal-form-schema";

const MAX_SPECIES_SUGGESTION_COUNT = 4;

/** `animal` is absent for a new animal, which starts in the terrarium `terrariumId`. */
export type AnimalFormProps = { animal?: Animal; terrariumId?: string };

export type AnimalFormController = ReturnType<typeof useAnimalForm>;

export function useAnimalForm({ animal, terrariumId }: AnimalFormProps) {
  const store = useStore();
  const terrarium = useTerrarium(terrariumId);
  const [initialAnimal] = useState(
    () => animal ?? { ...createBlankAnimal(store), terrariumId: terrarium?.id },
  );
  const { id } = initialAnimal;
  const form = useRecordForm({
    schema: animalFormSchema,
    defaultValues: toAnimalDraft(initialAnimal),
    onSave({ lastFedDate, ...fields }) {
      saveAnimal(store, { ...fields, id }, lastFedDate);
      return animal ? undefined : (`/animal/${id}` as const);
    },
  });
  return { ...form, animal: animal ?? initialAnimal, isNew: !animal };
}

/** The species that match the draft, those of the newest animals first. */
export function useSpeciesSuggestions({ control }: AnimalFormController): string[] {
  const query = useWatch({ control, name: "species" });
  const usedSpecies = useAnimals()
    .flatMap(({ species }) => species ?? [])
    .reverse();
  return suggestSpecies(query, [...new Set(usedSpecies)]).slice(0, MAX_SPECIES_SUGGESTION_COUNT);
}

/** The animal with the schedule that saving the draft results in. */
export function useScheduleResult({ control, animal }: AnimalFormController): Animal {
  const now = useNow();
  const [status, intervalText, feedTime, lastFedDate] = useWatch({
    control,
    name: ["status", "feedIntervalDays", "feedTime", "lastFedDate"],
  });
  const editedAnimal = applyAnimalEdit(animal, {
    status,
    feedTime,
    feedIntervalDays: animalFormSchema.shape.feedIntervalDays.safeParse(intervalText).data,
    lastFedAt: lastFedDate ? toTimestamp(toInstant(lastFedDate)) : animal.lastFedAt,
  });
  return deriveSchedule(editedAnimal, now);
}
