import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

type ScreenScrollViewProps = { bottomInset?: number; children: ReactNode };

/** Scrolls `children` inside the page margin, with the standard gap between them. */
export function ScreenScrollView({ bottomInset = 0, children }: ScreenScrollViewProps) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
    >
      <View className="grow gap-3 px-4" style={{ paddingBottom: bottomInset + 24 }}>
        {children}
      </View>
    </ScrollView>
  );
}
