import { View } from "react-native";

/** `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-input"
    >
      <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
