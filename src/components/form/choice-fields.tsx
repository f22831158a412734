import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { OptionSheet, type SheetOption } from "@/components/ui/option-sheet";
import { PanelRow } from "@/components/ui/panel";
import { SegmentedControl, type SegmentedOption } from "@/components/ui/segmented-control";
import { SwitchRow, type SwitchRowProps } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useSheet } from "@/hooks/use-sheet";
import { t } from "@/i18n";

import type { FieldProps } from "./field-props";
import { FieldError, FieldRow } from "./field-row";

type ChoiceFieldProps<Draft extends FieldValues, Values, Option> = FieldProps<Draft, Values> & {
  options: readonly Option[];
  /** Hints below the input. */
  children?: ReactNode;
};

export function SegmentedField<Draft extends FieldValues, Values>({
  control,
  name,
  label,
  options,
  children,
}: ChoiceFieldProps<Draft, Values, SegmentedOption<string>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PanelRow className="py-3">
      <Text variant="captionStrong" tone="secondary">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      {children}
    </PanelRow>
  );
}

/** Opens a sheet of `options`. An option whose value is "" stands for none. */
export function SelectField<Draft extends FieldValues, Values>({
  control,
  name,
  label,
  options,
  children,
}: ChoiceFieldProps<Draft, Values, SheetOption>) {
  const sheet = useSheet();
  const { field, fieldState } = useController({ control, name });
  const valueText =
    options.find((option) => option.value === field.value)?.label ?? t("form.notSet");
  const input = (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueText}`}
      onPress={sheet.open}
      className="min-h-11 max-w-full flex-row items-center gap-1 rounded-field bg-input py-1 pl-3 pr-1.5 active:opacity-70"
    >
      <Text
        variant={field.value ? "bodyStrong" : "body"}
        tone={field.value ? "primary" : "secondary"}
        className="shrink"
      >
        {valueText}
      </Text>
      <Icon name="chevron" size={18} tone="secondary" />
    </Pressable>
  );
  return (
    <>
      <FieldRow label={label} input={input} error={fieldState.error?.message}>
        {children}
      </FieldRow>
      <OptionSheet
        controller={sheet}
        title={label}
        options={options}
        selectedValue={field.value}
        onSelect={(value) => {
          field.onChange(value);
          sheet.close();
        }}
      />
    </>
  );
}

type SwitchFieldProps<Draft extends FieldValues, Values> = FieldProps<Draft, Values, boolean> &
  Pick<SwitchRowProps, "description" | "isDisabled">;

export function SwitchField<Draft extends FieldValues, Values>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Draft, Values>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
