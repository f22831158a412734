import { SegmentedField, SwitchField } from "@/components/form/choice-fields";
import { DateField } from "@/components/form/date-fields";
import { FieldHint } from "@/components/form/field-row";
import { NumberField } from "@/components/form/number-field";
import { ResultRow } from "@/components/form/result-row";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { RowPanel, Section } from "@/components/ui/panel";
import { getTypicalDays, LAY_REFERENCES } from "@/domain/breeding/species-hints";
import { getTimestampDate } from "@/domain/dates";
import type { MatingFormModel } from "@/hooks/breeding/use-mating-form";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeDates, describeDayRange } from "@/i18n/describe-breeding";

function LaySuggestion({ model: { form, draft, speciesHints } }: { model: MatingFormModel }) {
  if (!speciesHints) return null;
  const { name: species, layAfter, storesSperm } = speciesHints;
  if (draft.layReference === "pairing" && storesSperm)
    return <FieldHint text={t("breeding.hints.storesSperm", { species })} />;

  const range = layAfter?.[draft.layReference];
  if (!range) return null;
  const dayCount = String(getTypicalDays(range));
  return (
    <>
      <ChipGroup>
        <Chip
          label={t("breeding.hints.typical", { dayCount })}
          isSelected={draft.daysUntilLay === dayCount}
          onPress={() => form.setValue("daysUntilLay", dayCount, { shouldDirty: true })}
        />
      </ChipGroup>
      <FieldHint
        text={t(`breeding.hints.layAfter.${draft.layReference}`, {
          species,
          range: describeDayRange(range),
        })}
      />
    </>
  );
}

export function LayDateFields({ model }: { model: MatingFormModel }) {
  const { form, draft, mother, otherDates, reminderNotice } = model;
  const { name } = mother;
  const today = useToday();
  const formatter = useFormatter();
  const dates = describeDates(otherDates, today, formatter);
  return (
    <Section title={t("breeding.mating.laySection")}>
      {dates !== "" && draft.expectedLayDate === "" && (
        <RowPanel>
          <ResultRow
            icon="calendar"
            title={t("breeding.mating.alreadyExpected", { name, dates })}
            caption={t("breeding.mating.alreadyExpectedHint")}
          />
        </RowPanel>
      )}
      <RowPanel>
        <SegmentedField
          control={form.control}
          name="layReference"
          label={t("breeding.mating.countFrom")}
          options={LAY_REFERENCES.map((value) => ({
            value,
            label: t(`breeding.mating.references.${value}`),
          }))}
        />
        {draft.layReference !== "pairing" && (
          <DateField
            control={form.control}
            name="referenceDate"
            label={t(`breeding.mating.referenceDates.${draft.layReference}`)}
            maximumDate={today}
          />
        )}
        <NumberField
          control={form.control}
          name="daysUntilLay"
          label={t("breeding.mating.dayCount")}
          kind="integer"
        >
          <LaySuggestion model={model} />
        </NumberField>
        <DateField
          control={form.control}
          name="expectedLayDate"
          label={t("breeding.mating.layDate")}
          minimumDate={getTimestampDate(draft.occurredAt)}
          isOptional
        >
          {draft.expectedLayDate === "" && <FieldHint text={t("breeding.mating.layDateHint")} />}
        </DateField>
        {dates !== "" && draft.expectedLayDate !== "" && (
          <SwitchField
            control={form.control}
            name="replacesOtherDates"
            label={t("breeding.mating.replaceDates", { dates })}
            description={t("breeding.mating.replaceDatesHint", { name })}
          />
        )}
        {draft.expectedLayDate !== "" && (
          <ResultRow
            icon="calendar"
            title={t("breeding.mating.result", { name })}
            caption={reminderNotice}
            value={formatter.formatDate(draft.expectedLayDate, today)}
          />
        )}
      </RowPanel>
    </Section>
  );
}
