import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/hooks/use-theme";

/** Lays out `children` in columns of equal width, or in a stack at large text sizes. */
export function Columns({ children }: { children: ReactNode }) {
  if (useIsLargeText()) return <View className="gap-3">{children}</View>;
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
