import { useWatch } from "react-hook-form";
import { z } from "zod";

import { filterEventsByType, moltResultSchema, type MoltEvent } from "@/domain/event";
import { saveEvent } from "@/state/commands/event-commands";

import { optionalLineInput } from "../forms/input-schemas";
import { eventInputShape, useEventForm, type EventFormProps } from "../forms/use-event-form";
import { useCareEvents } from "../use-collection";
import { useStore } from "../use-runtime";

const RECENT_MOLT_COUNT = 3;

const moltFormSchema = z.object({
  ...eventInputShape,
  result: moltResultSchema,
  affectedArea: optionalLineInput,
});

export function useMoltForm({ animal, event }: EventFormProps<MoltEvent>) {
  const store = useStore();
  const events = useCareEvents(animal.id);
  const form = useEventForm({
    animal,
    event,
    schema: moltFormSchema,
    defaultValues: { result: event?.result ?? "complete", affectedArea: event?.affectedArea ?? "" },
    onSave: (values) => saveEvent(store, { ...values, type: "molt" }),
  });
  const result = useWatch({ control: form.control, name: "result" });

  return {
    form,
    isIncomplete: result !== "complete",
    /** Newest first. */
    recentMolts: filterEventsByType(events, "molt")
      .filter(({ id }) => id !== event?.id)
      .slice(-RECENT_MOLT_COUNT)
      .reverse(),
  };
}
