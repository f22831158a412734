import { FieldRow } from "@/components/form/field-row";
import { RowPanel, Section } from "@/components/ui/panel";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { settingsSchema } from "@/domain/settings";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-collection";
import { useStore } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { updateSettings } from "@/state/commands/settings-commands";

const UNIT_OPTIONS = settingsSchema.shape.weightUnit.options.map((unit) => ({
  value: unit,
  label: unit,
}));

export function UnitSettings() {
  const store = useStore();
  const runAction = useAction();
  const { weightUnit } = useSettings();
  const label = t("settings.weightUnit");
  const input = (
    <SegmentedControl
      label={label}
      options={UNIT_OPTIONS}
      value={weightUnit}
      onChange={(unit) => runAction(() => updateSettings(store, { weightUnit: unit }))}
      className="w-32"
    />
  );
  return (
    <Section title={t("settings.units")}>
      <RowPanel>
        <FieldRow label={label} input={input} />
      </RowPanel>
    </Section>
  );
}
