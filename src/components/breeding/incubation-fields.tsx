import { FieldHint } from "@/components/form/field-row";
import { NumberField } from "@/components/form/number-field";
import { ResultRow } from "@/components/form/result-row";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { RowPanel, Section } from "@/components/ui/panel";
import { getTypicalDays } from "@/domain/breeding/species-hints";
import type { EggsFormModel } from "@/hooks/breeding/use-eggs-form";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeDayRange } from "@/i18n/describe-breeding";

export function IncubationFields({ model }: { model: EggsFormModel }) {
  const { form, incubationDays, expectedHatch, lastIncubationDays, speciesHints } = model;
  const today = useToday();
  const formatter = useFormatter();

  function renderSuggestion(source: "lastClutch" | "typical", dayCount: number) {
    return (
      <Chip
        label={t(`breeding.hints.${source}`, { dayCount })}
        isSelected={incubationDays === dayCount}
        onPress={() => form.setValue("incubationDays", String(dayCount), { shouldDirty: true })}
      />
    );
  }

  return (
    <Section title={t("breeding.eggs.incubationSection")}>
      <RowPanel>
        <NumberField
          control={form.control}
          name="incubationDays"
          label={t("breeding.eggs.incubationDays")}
          kind="integer"
        >
          {(lastIncubationDays !== undefined || speciesHints) && (
            <ChipGroup>
              {lastIncubationDays !== undefined &&
                renderSuggestion("lastClutch", lastIncubationDays)}
              {speciesHints && renderSuggestion("typical", getTypicalDays(speciesHints.incubation))}
            </ChipGroup>
          )}
          <FieldHint
            text={
              speciesHints
                ? t("breeding.hints.incubation", {
                    species: speciesHints.name,
                    range: describeDayRange(speciesHints.incubation),
                  })
                : t("breeding.eggs.incubationHint")
            }
          />
        </NumberField>
        {expectedHatch && (
          <ResultRow
            icon="calendar"
            title={t("breeding.expected.hatchDate")}
            caption={expectedHatch.notice}
            value={formatter.formatDate(expectedHatch.date, today)}
          />
        )}
      </RowPanel>
    </Section>
  );
}
