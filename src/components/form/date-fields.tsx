import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { DateTimePill } from "@/components/ui/date-time-pill";
import { IconButton } from "@/components/ui/icon-button";
import {
  getTimestampDate,
  getTimestampTime,
  moveTimestamp,
  type ClockTime,
  type LocalDate,
} from "@/domain/dates";
import { useToday } from "@/hooks/use-now";
import { t } from "@/i18n";

import type { FieldProps } from "./field-props";
import { FieldRow } from "./field-row";

type DateFieldProps<Draft extends FieldValues, Values> = FieldProps<Draft, Values> & {
  /** Adds a button that empties the field. */
  isOptional?: boolean;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  /** Suggestions or hints below the input. */
  children?: ReactNode;
};

/** The draft holds a `LocalDate`, or "" when empty. */
export function DateField<Draft extends FieldValues, Values>({
  control,
  name,
  label,
  isOptional,
  children,
  ...range
}: DateFieldProps<Draft, Values>) {
  const { field, fieldState } = useController({ control, name });
  const input = (
    <>
      {isOptional && field.value !== "" && (
        <IconButton
          icon="close"
          variant="plain"
          label={t("common.clear", { label })}
          onPress={() => field.onChange("")}
        />
      )}
      <DateTimePill
        mode="date"
        label={label}
        value={field.value || undefined}
        onChange={field.onChange}
        {...range}
      />
    </>
  );
  return (
    <FieldRow label={label} input={input} error={fieldState.error?.message}>
      {children}
    </FieldRow>
  );
}

/** The draft holds a `ClockTime`. */
export function TimeField<Draft extends FieldValues, Values>({
  control,
  name,
  label,
}: FieldProps<Draft, Values>) {
  const { field } = useController({ control, name });
  return (
    <FieldRow
      label={label}
      input={
        <DateTimePill mode="time" label={label} value={field.value} onChange={field.onChange} />
      }
    />
  );
}

/** The draft holds a `Timestamp`, which keeps its seconds until it is changed. */
export function TimestampField<Draft extends FieldValues, Values>({
  control,
  name,
  label,
}: FieldProps<Draft, Values>) {
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const date = getTimestampDate(field.value);
  const time = getTimestampTime(field.value);

  function setTimestamp(nextDate: LocalDate, nextTime: ClockTime): void {
    if (nextDate !== date || nextTime !== time)
      field.onChange(moveTimestamp(field.value, nextDate, nextTime));
  }

  const input = (
    <>
      <DateTimePill
        mode="date"
        label={t("form.date")}
        value={date}
        maximumDate={today}
        onChange={(nextDate) => setTimestamp(nextDate, time)}
      />
      <DateTimePill
        mode="time"
        label={t("form.time")}
        value={time}
        onChange={(nextTime) => setTimestamp(date, nextTime)}
      />
    </>
  );
  return <FieldRow label={label} input={input} error={fieldState.error?.message} />;
}
