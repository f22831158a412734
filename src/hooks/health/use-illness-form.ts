import { useWatch } from "react-hook-form";
import { z } from "zod";

import { getTimestampDate } from "@/domain/dates";
import type { IllnessEvent } from "@/domain/event";
import { t } from "@/i18n";
import { saveEvent } from "@/state/commands/event-commands";

import { lineInput, noteInput, optionalPastDateInput } from "../forms/input-schemas";
import { eventInputShape, useEventForm, type EventFormProps } from "../forms/use-event-form";
import { useStore } from "../use-runtime";

const illnessFormSchema = z
  .object({
    ...eventInputShape,
    diagnosis: lineInput.min(1, t("care.illness.diagnosisRequired")),
    treatment: noteInput,
    resolvedAt: optionalPastDateInput,
  })
  .refine(
    ({ occurredAt, resolvedAt }) => !resolvedAt || resolvedAt >= getTimestampDate(occurredAt),
    {
      path: ["resolvedAt"],
      message: t("care.illness.resolvedTooEarly"),
    },
  );

export function useIllnessForm({ animal, event }: EventFormProps<IllnessEvent>) {
  const store = useStore();
  const form = useEventForm({
    animal,
    event,
    schema: illnessFormSchema,
    defaultValues: {
      diagnosis: event?.diagnosis ?? "",
      treatment: event?.treatment ?? "",
      resolvedAt: event?.resolvedAt ?? "",
    },
    onSave: (values) => saveEvent(store, { ...values, type: "illness" }),
  });
  const [occurredAt, resolvedAt] = useWatch({
    control: form.control,
    name: ["occurredAt", "resolvedAt"],
  });
  return { form, startDate: getTimestampDate(occurredAt), isResolved: resolvedAt !== "" };
}
