import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "./text";

type ChipProps = {
  label: string;
  onPress(): void;
  /** Leave undefined for a suggestion, which has no selected state. */
  isSelected?: boolean;
};

/** The touch target is 44 high, around a visible capsule of 34. */
export function Chip({ label, onPress, isSelected }: ChipProps) {
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => void onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={`rounded-panel border px-3 py-[7px] ${isSelected ? "border-accent bg-accent" : "border-border bg-panel"}`}
      >
        <Text
          variant="captionStrong"
          tone={isSelected ? "on-accent" : "primary"}
          className="text-center"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
