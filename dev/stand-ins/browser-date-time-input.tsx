import { View } from "react-native";

import type { DateTimeInputProps } from "@/services/views";

/** Lays the browser's own input, transparent, over the control. */
export function BrowserDateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  children,
}: DateTimeInputProps) {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ""}
        min={minimumDate}
        max={maximumDate}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={{
          position: "absolute",
          inset: 0,
          width: "100%",
          height: "100%",
          opacity: 0,
          cursor: "pointer",
        }}
      />
    </View>
  );
}
