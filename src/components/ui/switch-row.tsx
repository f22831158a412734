import { Switch, View } from "react-native";

import { palette } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme";

import { PanelRow } from "./panel";
import { Text } from "./text";

export type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps) {
  const colors = useThemeColors();
  return (
    <PanelRow className="flex-row items-center">
      <View className="flex-1 py-1">
        <Text>{label}</Text>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Switch
        // `Switch` does not map `aria-label` to the native prop.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.accent, false: colors.secondary }}
        thumbColor={palette.light.panel}
      />
    </PanelRow>
  );
}
