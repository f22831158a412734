import { EventFormScreen } from "@/components/form/event-form-screen";
import { FieldHint } from "@/components/form/field-row";
import { NumberField } from "@/components/form/number-field";
import { ResultRow } from "@/components/form/result-row";
import { Banner } from "@/components/ui/banner";
import { RowPanel } from "@/components/ui/panel";
import { getEventDate, type WeightEvent } from "@/domain/event";
import { isImplausibleChange } from "@/domain/weight";
import type { EventFormProps } from "@/hooks/forms/use-event-form";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { useWeightForm } from "@/hooks/weight/use-weight-form";
import { t } from "@/i18n";
import { describeWeightChange } from "@/i18n/describe-weight";

import { getTrendIcon } from "./get-trend-icon";

export function WeightForm({ animal, event }: EventFormProps<WeightEvent>) {
  const formatter = useFormatter();
  const today = useToday();
  const { form, weightUnit, grams, previousWeight } = useWeightForm({ animal, event });
  const previousTexts = previousWeight && {
    weight: formatter.formatWeight(previousWeight.grams, weightUnit),
    date: formatter.formatDate(getEventDate(previousWeight), today),
  };
  const changeGrams =
    previousWeight && grams !== undefined ? grams - previousWeight.grams : undefined;

  return (
    <EventFormScreen
      type="weight"
      animal={animal}
      form={form}
      occurredAtLabel={t("care.weight.occurredAt")}
    >
      <RowPanel>
        <NumberField
          control={form.control}
          name="weight"
          label={t("care.weight.field")}
          kind="decimal"
          unit={weightUnit}
          autoFocus={!event}
        >
          {previousTexts && changeGrams === undefined && (
            <FieldHint text={t("care.weight.previous", previousTexts)} />
          )}
        </NumberField>
        {previousTexts && changeGrams !== undefined && (
          <ResultRow
            icon={getTrendIcon(changeGrams)}
            title={t("care.weight.since", previousTexts)}
            caption={t("care.weight.was", previousTexts)}
            value={describeWeightChange(changeGrams, weightUnit, formatter)}
          />
        )}
      </RowPanel>
      {previousWeight &&
        grams !== undefined &&
        isImplausibleChange(previousWeight.grams, grams) && (
          <Banner
            icon="alert"
            tone="warning"
            title={t("care.weight.checkUnit")}
            message={t("care.weight.checkUnitHint", { unit: weightUnit })}
          />
        )}
    </EventFormScreen>
  );
}
