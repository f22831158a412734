import type { DefaultValues } from "react-hook-form";
import type { z } from "zod";

import type { Animal } from "@/domain/animal";
import { toTimestamp } from "@/domain/dates";
import type { AnimalEvent } from "@/domain/event";
import { t } from "@/i18n";
import { deleteEvent, getEventIdentity } from "@/state/commands/event-commands";

import { useStore } from "../use-runtime";
import { noteInput, occurredAtInput } from "./input-schemas";
import { useRecordForm, type FormController } from "./use-record-form";
import { useConfirmDeletion } from "../use-confirm-deletion";

/** The fields of every event form, to spread into its schema. */
export const eventInputShape = { occurredAt: occurredAtInput, note: noteInput };

export type EventDraft = { occurredAt: string; note: string };
type EventIdentity = ReturnType<typeof getEventIdentity>;

/** `event` is absent for a new entry. */
export type EventFormProps<Event extends AnimalEvent> = { animal: Animal; event?: Event };

export type EventFormController = FormController & {
  /** Absent for a new entry. */
  confirmDelete: (() => Promise<void>) | undefined;
};

type EventFormOptions<Draft extends EventDraft, Values> = EventFormProps<AnimalEvent> & {
  schema: z.ZodType<Values, Draft>;
  defaultValues: Omit<Draft, keyof EventDraft>;
  onSave(values: Values & EventIdentity): void;
  /** Replaces the default text of the delete confirmation. */
  deleteMessage?: string;
};

/** `useRecordForm` with the time, the note, the identity and the deletion of an event. */
export function useEventForm<Draft extends EventDraft, Values>({
  animal,
  event,
  schema,
  defaultValues,
  onSave,
  deleteMessage,
}: EventFormOptions<Draft, Values>) {
  const store = useStore();
  const confirmDeletion = useConfirmDeletion();
  const form = useRecordForm({
    schema,
    defaultValues: {
      occurredAt: event?.occurredAt ?? toTimestamp(new Date()),
      note: event?.note ?? "",
      ...defaultValues,
    } as unknown as DefaultValues<Draft>,
    onSave: (values) => onSave({ ...values, ...getEventIdentity(store, animal.id, event) }),
  });

  async function confirmDelete(existingEvent: AnimalEvent): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t("form.deleteEventTitle"),
      deleteMessage ?? t("form.deleteEventMessage"),
    );
    if (isConfirmed) await form.commitAndClose(() => deleteEvent(store, existingEvent));
  }

  return { ...form, confirmDelete: event && (() => confirmDelete(event)) };
}
