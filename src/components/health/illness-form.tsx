import { DateField } from "@/components/form/date-fields";
import { EventFormScreen } from "@/components/form/event-form-screen";
import { FieldHint } from "@/components/form/field-row";
import { TextField } from "@/components/form/text-field";
import { RowPanel } from "@/components/ui/panel";
import type { IllnessEvent } from "@/domain/event";
import type { EventFormProps } from "@/hooks/forms/use-event-form";
import { useIllnessForm } from "@/hooks/health/use-illness-form";
import { useToday } from "@/hooks/use-now";
import { t } from "@/i18n";

export function IllnessForm({ animal, event }: EventFormProps<IllnessEvent>) {
  const today = useToday();
  const { form, startDate, isResolved } = useIllnessForm({ animal, event });
  return (
    <EventFormScreen
      type="illness"
      animal={animal}
      form={form}
      occurredAtLabel={t("care.illness.occurredAt")}
    >
      <RowPanel>
        <TextField
          control={form.control}
          name="diagnosis"
          label={t("care.illness.diagnosis")}
          placeholder={t("care.illness.diagnosisPlaceholder")}
        />
        <TextField
          control={form.control}
          name="treatment"
          label={t("care.illness.treatment")}
          placeholder={t("care.illness.treatmentPlaceholder")}
          multiline
        />
        <DateField
          control={form.control}
          name="resolvedAt"
          label={t("care.illness.resolvedAt")}
          minimumDate={startDate < today ? startDate : today}
          maximumDate={today}
          isOptional
        >
          {!isResolved && <FieldHint text={t("care.illness.resolvedHint")} />}
        </DateField>
      </RowPanel>
    </EventFormScreen>
  );
}
