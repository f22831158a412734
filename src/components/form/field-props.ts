import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

/** Binds a field to the entry `name` of the draft, whose type is `Value`. */
export type FieldProps<Draft extends FieldValues, Values, Value = string> = {
  control: Control<Draft, unknown, Values>;
  name: FieldPathByValue<Draft, Value>;
  label: string;
};
