import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { TextInput, View, type TextInputProps } from "react-native";

import { PanelRow } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from "@/hooks/forms/input-schemas";
import { useThemeColors } from "@/hooks/use-theme";
import { t } from "@/i18n";

import type { FieldProps } from "./field-props";
import { FieldError } from "./field-row";

/** The character count appears from this fraction of the limit. */
const COUNTER_THRESHOLD = 0.75;

type TextFieldProps<Draft extends FieldValues, Values> = FieldProps<Draft, Values> &
  Pick<TextInputProps, "placeholder" | "autoCapitalize" | "autoCorrect" | "multiline"> & {
    /** Shown in the character count. The schema enforces it, so typed text is never cut. */
    maxLength?: number;
    /** Suggestions or hints below the input. */
    children?: ReactNode;
  };

export function TextField<Draft extends FieldValues, Values>({
  control,
  name,
  label,
  multiline,
  maxLength = multiline ? MAX_NOTE_LENGTH : MAX_LINE_LENGTH,
  children,
  ...inputProps
}: TextFieldProps<Draft, Values>) {
  const colors = useThemeColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value;
  return (
    <PanelRow className="py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionStrong" tone="secondary">
          {label}
        </Text>
        {text.length >= maxLength * COUNTER_THRESHOLD && (
          <Text variant="caption" tone={text.length > maxLength ? "danger" : "secondary"}>
            {t("form.characterCount", { count: text.length, maxLength })}
          </Text>
        )}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        multiline={multiline}
        textAlignVertical={multiline ? "top" : "center"}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        className={`rounded-field border bg-input px-3 py-2.5 text-field text-primary ${multiline ? "min-h-20" : "min-h-11"} ${error ? "border-danger" : "border-transparent"}`}
        {...inputProps}
      />
      <FieldError message={error?.message} />
      {children}
    </PanelRow>
  );
}
