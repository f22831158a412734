import { View, type ViewProps } from "react-native";

import { useIsLargeText } from "@/hooks/use-theme";

/** A row that becomes a column at large text sizes. Children use `grow`, not `flex-1`. */
export function AdaptiveRow({ className = "", ...props }: ViewProps) {
  const directionClass = useIsLargeText() ? "" : "flex-row items-center justify-between";
  return <View className={`gap-2 ${directionClass} ${className}`} {...props} />;
}
