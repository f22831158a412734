import { View } from "react-native";

import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import type { DateTimeInputProps } from "@/services/views";

import { Text } from "./text";

type DateTimePillProps = Omit<DateTimeInputProps, "children" | "valueText">;

/** Shows a date or a time, and opens the system picker when pressed. */
export function DateTimePill(props: DateTimePillProps) {
  const { DateTimeInput } = useServices().views;
  const formatter = useFormatter();
  const formatValue = props.mode === "date" ? formatter.formatFullDate : formatter.formatTime;
  const valueText = props.value ? formatValue(props.value) : t("form.notSet");
  return (
    <DateTimeInput {...props} valueText={valueText}>
      <View className="min-h-11 justify-center rounded-field bg-input px-2.5">
        <Text variant={props.value ? "data" : "body"} tone={props.value ? "primary" : "secondary"}>
          {valueText}
        </Text>
      </View>
    </DateTimeInput>
  );
}
