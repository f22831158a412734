import { FieldRow } from "@/components/form/field-row";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { DateTimePill } from "@/components/ui/date-time-pill";
import { RowPanel, Section } from "@/components/ui/panel";
import type { HistorySelection } from "@/hooks/report/use-history-selection";
import { t } from "@/i18n";
import { RANGE_PRESETS } from "@/report/history-selection";

export function PeriodSection({ selection }: { selection: HistorySelection }) {
  const { range, updateRange } = selection;
  return (
    <Section title={t("report.period")}>
      <ChipGroup>
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`report.presets.${preset}`)}
            isSelected={preset === selection.preset}
            onPress={() => selection.selectPreset(preset)}
          />
        ))}
      </ChipGroup>
      <RowPanel>
        <FieldRow
          label={t("report.from")}
          input={
            <DateTimePill
              mode="date"
              label={t("report.from")}
              value={range.startDate}
              onChange={(startDate) => updateRange({ startDate })}
            />
          }
        />
        <FieldRow
          label={t("report.to")}
          error={range.endDate < range.startDate ? t("report.rangeReversed") : undefined}
          input={
            <DateTimePill
              mode="date"
              label={t("report.to")}
              value={range.endDate}
              onChange={(endDate) => updateRange({ endDate })}
            />
          }
        />
      </RowPanel>
    </Section>
  );
}
