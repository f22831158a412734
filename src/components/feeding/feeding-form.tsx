import { useWatch } from "react-hook-form";

import { SegmentedField } from "@/components/form/choice-fields";
import { EventFormScreen } from "@/components/form/event-form-screen";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { RowPanel } from "@/components/ui/panel";
import { quantityUnitSchema, type FeedingEvent } from "@/domain/event";
import {
  useFeedingForm,
  useFeedingResult,
  useFoodSuggestions,
  type FeedingFormController,
} from "@/hooks/feeding/use-feeding-form";
import type { EventFormProps } from "@/hooks/forms/use-event-form";
import { t } from "@/i18n";
import { ChoiceChips } from "@/components/ui/choice-chips";

import { NextFeedingRow } from "./next-feeding-row";

const OUTCOME_OPTIONS = [
  { value: "ate", label: t("feeding.ate") },
  { value: "refused", label: t("feeding.refused") },
];
const UNIT_OPTIONS = quantityUnitSchema.options.map((value) => ({
  value,
  label: t(`feeding.form.units.${value}`),
}));

function FoodField({ form }: { form: FeedingFormController }) {
  const suggestions = useFoodSuggestions(form);
  return (
    <TextField
      control={form.control}
      name="foodType"
      label={t("feeding.form.food")}
      placeholder={t("feeding.form.foodPlaceholder")}
      autoCapitalize="none"
    >
      <ChoiceChips
        choices={suggestions.map((value) => ({ value, label: value }))}
        onSelect={(value) =>
          form.setValue("foodType", value, { shouldDirty: true, shouldValidate: true })
        }
      />
    </TextField>
  );
}

export function FeedingForm({ animal, event }: EventFormProps<FeedingEvent>) {
  const form = useFeedingForm({ animal, event });
  const { control, retryDayChoices } = form;
  const outcome = useWatch({ control, name: "outcome" });
  const result = useFeedingResult(form);

  return (
    <EventFormScreen
      type="feeding"
      animal={animal}
      form={form}
      occurredAtLabel={t("feeding.form.occurredAt")}
    >
      <RowPanel>
        <SegmentedField
          control={control}
          name="outcome"
          label={t("feeding.form.outcome")}
          options={OUTCOME_OPTIONS}
        />
        <FoodField form={form} />
        {outcome === "ate" && (
          <>
            <NumberField
              control={control}
              name="quantity"
              label={t("feeding.form.quantity")}
              kind="decimal"
            />
            <SegmentedField
              control={control}
              name="quantityUnit"
              label={t("feeding.form.unit")}
              options={UNIT_OPTIONS}
            />
          </>
        )}
        {outcome === "refused" && retryDayChoices.length > 1 && (
          <SegmentedField
            control={control}
            name="retryDays"
            label={t("feeding.form.retry")}
            options={retryDayChoices.map((count) => ({
              value: String(count),
              label: t("feeding.form.retryChoice", { count }),
            }))}
          />
        )}
        <NextFeedingRow animal={result} />
      </RowPanel>
    </EventFormScreen>
  );
}
