import { NativeTabs } from "expo-router/native-tabs";
import { Platform } from "react-native";

import { ICONS } from "@/constants/icons";
import { useThemeColors } from "@/hooks/use-theme";
import type { TabNavigatorProps } from "@/services/views";

export function NativeTabNavigator({ tabs }: TabNavigatorProps) {
  const colors = useThemeColors();
  return (
    <NativeTabs
      backgroundColor={colors.panel}
      indicatorColor={colors["accent-tint"]}
      iconColor={{ default: colors.secondary, selected: colors.accent }}
      labelStyle={{ default: { color: colors.secondary }, selected: { color: colors.accent } }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ routeName, label, icon }) => (
        // On iOS each screen pads its own list through `useTabBarInset`.
        <NativeTabs.Trigger
          key={routeName}
          name={routeName}
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={ICONS[icon][0]} md={ICONS[icon][1]} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
