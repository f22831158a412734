import type { ComponentType, ReactNode } from "react";

import type { IconName } from "@/constants/icons";
import type { ClockTime, LocalDate } from "@/domain/dates";

export type TabDefinition = { routeName: string; label: string; icon: IconName };

export type TabNavigatorProps = { tabs: readonly TabDefinition[] };

export type DateTimeInputProps = {
  mode: "date" | "time";
  /** The accessible name. */
  label: string;
  /** Undefined while the field is empty. */
  value: LocalDate | ClockTime | undefined;
  /** `value` as the screen shows it. */
  valueText: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange(value: LocalDate | ClockTime): void;
  /** The visible control. Pressing it opens the picker. */
  children: ReactNode;
};

export type CodeScannerProps = {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
  /** Called when the camera fails to start. */
  onError(error: Error): void;
};

/** Views that only a phone can draw. */
export interface Views {
  TabNavigator: ComponentType<TabNavigatorProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Fills its parent. */
  CodeScanner: ComponentType<CodeScannerProps>;
}
