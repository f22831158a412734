import { useWatch } from "react-hook-form";
import { z } from "zod";

import type { Animal } from "@/domain/animal";
import { toLocalDate } from "@/domain/dates";
import { quantityUnitSchema, type FeedingEvent } from "@/domain/event";
import {
  DEFAULT_RETRY_DAYS,
  deriveSchedule,
  endsPause,
  getRetryDays,
  summarizeWithFeeding,
} from "@/domain/feeding-schedule";
import { listEarlierFoods, suggestFoods } from "@/domain/feeding-suggestions";
import { saveEvent } from "@/state/commands/event-commands";
import { logFeedings } from "@/state/commands/feeding-commands";

import { optionalDecimalInput, optionalLineInput, toInputText } from "../forms/input-schemas";
import { eventInputShape, useEventForm, type EventFormProps } from "../forms/use-event-form";
import { useCareEvents } from "../use-collection";
import { useNow } from "../use-now";
import { useStore } from "../use-runtime";

type FeedingFormProps = EventFormProps<FeedingEvent>;

/** A field that the chosen outcome hides. Its text is neither validated nor stored. */
const hiddenInput = z.string().transform(() => undefined);

const commonShape = {
  ...eventInputShape,
  foodType: optionalLineInput,
  quantityUnit: quantityUnitSchema,
};

const feedingFormSchema = z.discriminatedUnion("outcome", [
  z.object({
    ...commonShape,
    outcome: z.literal("ate"),
    quantity: optionalDecimalInput,
    retryDays: hiddenInput,
  }),
  z.object({
    ...commonShape,
    outcome: z.literal("refused"),
    quantity: hiddenInput,
    retryDays: z.string().transform(Number),
  }),
]);

export function useFeedingForm({ animal, event }: FeedingFormProps) {
  const store = useStore();
  const meal = event ?? animal.lastMeal;
  const retryDays = event ? (event.retryDays ?? DEFAULT_RETRY_DAYS) : getRetryDays(animal);
  const form = useEventForm({
    animal,
    event,
    schema: feedingFormSchema,
    defaultValues: {
      outcome: event?.refused ? "refused" : "ate",
      foodType: meal?.foodType ?? "",
      quantity: toInputText(meal?.quantity),
      quantityUnit: meal?.quantityUnit ?? "pieces",
      retryDays: String(retryDays),
    },
    onSave({ outcome, ...fields }) {
      const feeding: FeedingEvent = { ...fields, type: "feeding", refused: outcome === "refused" };
      if (event) {
        saveEvent(store, feeding);
      } else {
        logFeedings(store, [feeding]);
        store.services.device.playHapticTick();
      }
    },
  });
  // An edited refusal keeps its `retryDays` as a choice after the interval has changed.
  const retryDayChoices = [
    ...new Set([DEFAULT_RETRY_DAYS, retryDays, animal.feedIntervalDays ?? DEFAULT_RETRY_DAYS]),
  ];
  return { ...form, animal, event, retryDayChoices };
}

export type FeedingFormController = ReturnType<typeof useFeedingForm>;

export function useFoodSuggestions({ control, animal }: FeedingFormController): string[] {
  const earlierFoods = listEarlierFoods(useCareEvents(animal.id));
  const query = useWatch({ control, name: "foodType" });
  return suggestFoods(query, earlierFoods);
}

/** The animal with the schedule that saving the draft results in. */
export function useFeedingResult({ control, animal, event }: FeedingFormController): Animal {
  const now = useNow();
  const events = useCareEvents(animal.id);
  const [outcome, occurredAt, retryDays] = useWatch({
    control,
    name: ["outcome", "occurredAt", "retryDays"],
  });
  const feeding: FeedingEvent = {
    id: event?.id ?? "",
    animalId: animal.id,
    createdAt: event?.createdAt ?? now.toISOString(),
    type: "feeding",
    occurredAt,
    refused: outcome === "refused",
    quantityUnit: "pieces",
    retryDays: Number(retryDays),
  };
  const pausedUntil =
    !event && endsPause(feeding, toLocalDate(now)) ? undefined : animal.pausedUntil;
  return deriveSchedule({ ...animal, ...summarizeWithFeeding(events, feeding), pausedUntil }, now);
}
