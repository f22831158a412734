import { Pressable, View } from "react-native";

import { useIsLargeText } from "@/hooks/use-theme";

import { Text } from "./text";

export type SegmentedOption<Value extends string> = { value: Value; label: string };

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly SegmentedOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  className?: string;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className = "",
}: SegmentedControlProps<Value>) {
  const isStacked = useIsLargeText() && options.length > 2;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`rounded-[14px] bg-input ${isStacked ? "" : "flex-row"} ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 p-[3px] active:opacity-70 ${isStacked ? "" : "flex-1"}`}
          >
            <View
              className={`grow items-center justify-center rounded-[11px] border px-1.5 py-1 ${isSelected ? "border-border bg-panel" : "border-transparent"}`}
            >
              <Text
                variant="bodyStrong"
                tone={isSelected ? "primary" : "secondary"}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
