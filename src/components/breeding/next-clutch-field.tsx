import { DateField } from "@/components/form/date-fields";
import { FieldHint } from "@/components/form/field-row";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { RowPanel } from "@/components/ui/panel";
import { getTypicalDays } from "@/domain/breeding/species-hints";
import { addCalendarDays } from "@/domain/dates";
import type { EggsFormModel } from "@/hooks/breeding/use-eggs-form";
import { t } from "@/i18n";
import { describeDayRange } from "@/i18n/describe-breeding";

function NextClutchSuggestion({ model }: { model: EggsFormModel }) {
  const { form, layDate, nextLayDate, hasLaterClutch, speciesHints } = model;
  if (hasLaterClutch) return <FieldHint text={t("breeding.expected.layClosed")} />;
  if (!speciesHints?.clutchInterval) return <FieldHint text={t("breeding.eggs.nextDateHint")} />;

  const dayCount = getTypicalDays(speciesHints.clutchInterval);
  const typicalDate = addCalendarDays(layDate, dayCount);
  return (
    <>
      <ChipGroup>
        <Chip
          label={t("breeding.hints.typicalInterval", { dayCount })}
          isSelected={nextLayDate === typicalDate}
          onPress={() => form.setValue("nextExpectedLayDate", typicalDate, { shouldDirty: true })}
        />
      </ChipGroup>
      <FieldHint
        text={t("breeding.hints.clutchInterval", {
          species: speciesHints.name,
          range: describeDayRange(speciesHints.clutchInterval),
        })}
      />
    </>
  );
}

export function NextClutchField({ model }: { model: EggsFormModel }) {
  return (
    <RowPanel>
      <DateField
        control={model.form.control}
        name="nextExpectedLayDate"
        label={t("breeding.eggs.nextDate")}
        minimumDate={model.layDate}
        isOptional
      >
        <NextClutchSuggestion model={model} />
      </DateField>
    </RowPanel>
  );
}
