import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { useState } from "react";
import { Platform, Pressable } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { toClockTime, toInstant, toLocalDate } from "@/domain/dates";
import { useSheet } from "@/hooks/use-sheet";
import { useThemeColors } from "@/hooks/use-theme";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import type { DateTimeInputProps } from "@/services/views";

/** A date on which no zone changes its offset, so that every time of day exists. */
const TIME_PICKER_DATE = "2001-01-15";

/** An empty date field starts on today, or on the nearest date that its range allows. */
function getInitialInstant({ mode, value, minimumDate, maximumDate }: DateTimeInputProps): Date {
  if (mode === "time") return toInstant(TIME_PICKER_DATE, value);
  const date = value ?? toLocalDate(new Date());
  if (minimumDate && date < minimumDate) return toInstant(minimumDate, "12:00");
  if (maximumDate && date > maximumDate) return toInstant(maximumDate, "12:00");
  return toInstant(date, "12:00");
}

/** Opens the Material dialog on Android, and the system picker inside a sheet on iOS. */
export function SystemDateTimeInput(props: DateTimeInputProps) {
  const { mode, label, valueText, minimumDate, maximumDate, onChange, children } = props;
  const { device } = useServices();
  const colors = useThemeColors();
  const sheet = useSheet();
  const [instant, setInstant] = useState(() => getInitialInstant(props));

  function openPicker(): void {
    setInstant(getInitialInstant(props));
    sheet.open();
  }

  function confirmInstant(selectedInstant: Date): void {
    sheet.close();
    onChange(mode === "date" ? toLocalDate(selectedInstant) : toClockTime(selectedInstant));
  }

  const pickerProps = {
    mode,
    value: instant,
    minimumDate: minimumDate ? toInstant(minimumDate) : undefined,
    maximumDate: maximumDate ? toInstant(maximumDate, "23:59") : undefined,
    accentColor: colors.accent,
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${valueText}`}
        onPress={openPicker}
        className="active:opacity-70"
      >
        {children}
      </Pressable>
      {Platform.OS === "ios" && (
        <Sheet controller={sheet} title={label}>
          <DateTimePicker
            {...pickerProps}
            display={mode === "date" ? "inline" : "spinner"}
            onValueChange={(_event, selected) => setInstant(selected)}
          />
          <Button label={t("common.done")} onPress={() => confirmInstant(instant)} />
        </Sheet>
      )}
      {Platform.OS === "android" && sheet.isOpen && (
        <DateTimePicker
          {...pickerProps}
          is24Hour={device.getLocale().uses24HourClock}
          onValueChange={(_event, selected) => confirmInstant(selected)}
          onDismiss={sheet.close}
        />
      )}
    </>
  );
}
