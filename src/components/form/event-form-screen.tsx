import type { ReactNode } from "react";
import type { Control, FieldPathByValue } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { EventBadge } from "@/components/ui/event-badge";
import { RowPanel } from "@/components/ui/panel";
import type { Animal } from "@/domain/animal";
import type { EventType } from "@/domain/event";
import type { EventDraft, EventFormController } from "@/hooks/forms/use-event-form";
import { t } from "@/i18n";

import { TimestampField } from "./date-fields";
import { FormScreen } from "./form-screen";
import { TextField } from "./text-field";

type EventFormScreenProps<Draft extends EventDraft, Values> = {
  type: EventType;
  animal: Animal;
  form: EventFormController & { control: Control<Draft, unknown, Values> };
  /** The label of the date and time, such as "Laid". */
  occurredAtLabel: string;
  /** The fields of `type`, which stand between the time and the note. */
  children: ReactNode;
};

export function EventFormScreen<Draft extends EventDraft, Values>({
  type,
  animal,
  form,
  occurredAtLabel,
  children,
}: EventFormScreenProps<Draft, Values>) {
  type TextPath = FieldPathByValue<Draft, string>;
  return (
    <FormScreen
      form={form}
      title={t(`common.eventType.${type}`)}
      subtitle={animal.name}
      leading={<EventBadge type={type} size={44} />}
    >
      <RowPanel>
        <TimestampField
          control={form.control}
          name={"occurredAt" as TextPath}
          label={occurredAtLabel}
        />
      </RowPanel>
      {children}
      <RowPanel>
        <TextField
          control={form.control}
          name={"note" as TextPath}
          label={t("form.note")}
          placeholder={t("form.notePlaceholder")}
          multiline
        />
      </RowPanel>
      {form.confirmDelete && (
        <Button
          label={t("form.deleteEvent")}
          icon="delete"
          variant="danger"
          onPress={form.confirmDelete}
        />
      )}
    </FormScreen>
  );
}
