import { TextInput, View } from "react-native";

import { useThemeColors } from "@/hooks/use-theme";
import { t } from "@/i18n";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";

type SearchFieldProps = { placeholder: string; value: string; onChange(value: string): void };

export function SearchField({ placeholder, value, onChange }: SearchFieldProps) {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2 rounded-sheet bg-input pl-3.5">
      <Icon name="search" size={20} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={t("form.search")}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        className="min-h-11 min-w-0 flex-1 text-field text-primary"
      />
      {value !== "" && (
        <IconButton
          icon="close"
          variant="plain"
          label={t("common.clear", { label: t("form.search") })}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
