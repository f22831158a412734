import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./text";

/** The height that the tab bar covers. Only the iOS tab bar lies over the content. */
export function useTabBarInset(): number {
  const insets = useSafeAreaInsets();
  return Platform.OS === "ios" ? insets.bottom : 0;
}

type TabScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

export function TabScreen({ title, actions, children }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-2 px-4 pb-3 pt-3">
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="flex-1 py-0.5"
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}
