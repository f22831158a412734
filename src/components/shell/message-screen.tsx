import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenScrollView } from "@/components/ui/screen-scroll-view";

/** A screen without navigation, for use outside the router too. */
export function MessageScreen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScreenScrollView bottomInset={insets.bottom}>{children}</ScreenScrollView>
    </View>
  );
}
