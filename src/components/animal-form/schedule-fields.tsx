import { ChoiceChips } from "@/components/ui/choice-chips";
import { NextFeedingRow } from "@/components/feeding/next-feeding-row";
import { SwitchField } from "@/components/form/choice-fields";
import { DateField, TimeField } from "@/components/form/date-fields";
import { NumberField } from "@/components/form/number-field";
import { RowPanel, Section } from "@/components/ui/panel";
import { useScheduleResult, type AnimalFormController } from "@/hooks/animal-form/use-animal-form";
import { toInputText } from "@/hooks/forms/input-schemas";
import { useToday } from "@/hooks/use-now";
import { t } from "@/i18n";

const INTERVAL_CHOICES = [1, 3, 7, 14].map((count) => ({
  value: String(count),
  label: t("feeding.animalForm.intervalChoice", { count }),
}));

export function ScheduleFields({ form }: { form: AnimalFormController }) {
  const { control, setValue, isNew } = form;
  const today = useToday();
  const result = useScheduleResult(form);
  const hasInterval = result.feedIntervalDays !== undefined;

  return (
    <Section title={t("feeding.animalForm.schedule")}>
      <RowPanel>
        <NumberField
          control={control}
          name="feedIntervalDays"
          label={t("feeding.animalForm.interval")}
          kind="integer"
          unit={t("feeding.animalForm.intervalUnit")}
        >
          <ChoiceChips
            choices={INTERVAL_CHOICES}
            selectedValue={toInputText(result.feedIntervalDays)}
            onSelect={(value) =>
              setValue("feedIntervalDays", value, { shouldDirty: true, shouldValidate: true })
            }
          />
        </NumberField>
        <TimeField control={control} name="feedTime" label={t("feeding.animalForm.feedTime")} />
        {isNew && (
          <DateField
            control={control}
            name="lastFedDate"
            label={t("feeding.animalForm.lastFed")}
            maximumDate={today}
            isOptional
          />
        )}
        <SwitchField
          control={control}
          name="remindersOn"
          label={t("feeding.animalForm.remindersOn")}
          description={hasInterval ? undefined : t("feeding.animalForm.remindersNeedInterval")}
          isDisabled={!hasInterval}
        />
        <NextFeedingRow animal={result} />
      </RowPanel>
    </Section>
  );
}
