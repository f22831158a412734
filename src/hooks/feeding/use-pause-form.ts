import { useWatch } from "react-hook-form";
import { z } from "zod";

import type { Animal } from "@/domain/animal";
import { addCalendarDays, toLocalDate } from "@/domain/dates";
import { deriveSchedule } from "@/domain/feeding-schedule";
import { getFeedingStatus } from "@/domain/feeding-status";
import { t } from "@/i18n";
import { setFeedingPause } from "@/state/commands/feeding-commands";

import { useRecordForm } from "../forms/use-record-form";
import { useNow } from "../use-now";
import { useStore } from "../use-runtime";

const DEFAULT_PAUSE_DAYS = 14;

const pauseFormSchema = z.object({
  pausedUntil: z
    .string()
    .refine((date) => date > toLocalDate(new Date()), t("feeding.pause.dateNotInFuture")),
});

/** `result` is the animal with the schedule that saving the draft results in. */
export function usePauseForm(animal: Animal) {
  const store = useStore();
  const now = useNow();
  const status = getFeedingStatus(animal, now);
  const form = useRecordForm({
    schema: pauseFormSchema,
    defaultValues: {
      pausedUntil:
        status.kind === "paused"
          ? status.until
          : addCalendarDays(toLocalDate(now), DEFAULT_PAUSE_DAYS),
    },
    onSave: (values) => setFeedingPause(store, animal.id, values.pausedUntil),
  });
  const pausedUntil = useWatch({ control: form.control, name: "pausedUntil" });
  return { ...form, result: deriveSchedule({ ...animal, pausedUntil }, now) };
}
