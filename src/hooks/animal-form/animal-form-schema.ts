import { z } from "zod";

import { animalStatusSchema, sexSchema, type Animal } from "@/domain/animal";
import { clockTimeSchema } from "@/domain/field-schemas";
import { MAX_INTERVAL_DAYS } from "@/domain/event";

import {
  createOptionalIntegerInput,
  nameInput,
  optionalLineInput,
  optionalPastDateInput,
  optionalSelectionInput,
  toInputText,
} from "../forms/input-schemas";

export const animalFormSchema = z.object({
  name: nameInput,
  species: optionalLineInput,
  sex: sexSchema,
  birthDate: optionalPastDateInput,
  terrariumId: optionalSelectionInput,
  photoUri: optionalSelectionInput,
  status: animalStatusSchema,
  feedIntervalDays: createOptionalIntegerInput(1, MAX_INTERVAL_DAYS),
  feedTime: clockTimeSchema,
  remindersOn: z.boolean(),
  lastFedDate: optionalPastDateInput,
});

export function toAnimalDraft(animal: Animal): z.input<typeof animalFormSchema> {
  return {
    name: animal.name,
    species: animal.species ?? "",
    sex: animal.sex,
    birthDate: animal.birthDate ?? "",
    terrariumId: animal.terrariumId ?? "",
    photoUri: animal.photoUri ?? "",
    status: animal.status,
    feedIntervalDays: toInputText(animal.feedIntervalDays),
    feedTime: animal.feedTime,
    remindersOn: animal.remindersOn,
    lastFedDate: "",
  };
}
