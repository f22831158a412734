import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { TextInput } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useFontScale, useThemeColors } from "@/hooks/use-theme";
import { t } from "@/i18n";

import type { FieldProps } from "./field-props";
import { FieldRow } from "./field-row";

type NumberFieldProps<Draft extends FieldValues, Values> = FieldProps<Draft, Values> & {
  /** "count" adds buttons that step by 1. */
  kind: "integer" | "decimal" | "count";
  unit?: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** Suggestions or hints below the input. */
  children?: ReactNode;
};

const INPUT_WIDTHS = { count: 56, integer: 68, decimal: 104 };

/** The draft holds the text as typed. */
export function NumberField<Draft extends FieldValues, Values>({
  control,
  name,
  label,
  kind,
  unit,
  children,
  ...inputProps
}: NumberFieldProps<Draft, Values>) {
  const colors = useThemeColors();
  const fontScale = useFontScale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function stepCount(step: number): void {
    onChange(String(Math.max(0, (Number.parseInt(value, 10) || 0) + step)));
  }

  const input = (
    <>
      {kind === "count" && (
        <IconButton
          icon="subtract"
          variant="filled"
          label={t("form.decrease", { label })}
          onPress={() => stepCount(-1)}
        />
      )}
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        inputMode={kind === "decimal" ? "decimal" : "numeric"}
        selectTextOnFocus
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        style={{ width: INPUT_WIDTHS[kind] * Math.min(fontScale, 2), textAlign: "center" }}
        className={`min-h-11 rounded-field border px-1 font-mono text-field text-primary ${kind === "count" ? "" : "bg-input"} ${error ? "border-danger" : "border-transparent"}`}
        {...inputProps}
      />
      {kind === "count" && (
        <IconButton
          icon="add"
          variant="filled"
          label={t("form.increase", { label })}
          onPress={() => stepCount(1)}
        />
      )}
      {unit ? <Text tone="secondary">{unit}</Text> : null}
    </>
  );
  return (
    <FieldRow label={label} input={input} error={error?.message}>
      {children}
    </FieldRow>
  );
}
