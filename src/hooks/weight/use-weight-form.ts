import { useWatch } from "react-hook-form";
import { z } from "zod";

import type { WeightEvent } from "@/domain/event";
import { findPreviousWeight, roundGrams } from "@/domain/weight";
import { saveEvent } from "@/state/commands/event-commands";

import { eventInputShape, useEventForm, type EventFormProps } from "../forms/use-event-form";
import { useSettings } from "../use-collection";
import { useFormatter, useStore } from "../use-runtime";
import { useWeights } from "./use-weights";
import { createWeightInput, toWeightInputText } from "./weight-input";

export function useWeightForm({ animal, event }: EventFormProps<WeightEvent>) {
  const store = useStore();
  const formatter = useFormatter();
  const { weightUnit } = useSettings();
  const weights = useWeights(animal.id);
  const weightInput = createWeightInput(weightUnit, formatter);

  const form = useEventForm({
    animal,
    event,
    schema: z.object({ ...eventInputShape, weight: weightInput }),
    defaultValues: { weight: event ? toWeightInputText(event.grams, weightUnit) : "" },
    onSave({ weight, ...values }) {
      // An imported weight can be more precise than the field shows.
      const grams = event && weight === roundGrams(event.grams) ? event.grams : weight;
      saveEvent(store, { ...values, type: "weight", grams });
    },
  });
  const [weightText, occurredAt] = useWatch({
    control: form.control,
    name: ["weight", "occurredAt"],
  });

  return {
    form,
    weightUnit,
    /** Undefined while the field is empty or invalid. */
    grams: weightInput.safeParse(weightText).data,
    previousWeight: findPreviousWeight(weights, occurredAt, event?.id),
  };
}
