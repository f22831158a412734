import { z } from "zod";

import { isInFuture, toLocalDate } from "@/domain/dates";
import { MAX_NAME_LENGTH } from "@/domain/field-schemas";
import { parseNumberInput } from "@/domain/number-input";
import { t } from "@/i18n";

// Each schema takes the text of a field, in which "" means empty, and returns a record's value.

export const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;

function createTextInput(maxLength: number) {
  return z.string().trim().max(maxLength, t("form.errors.tooLong", { maxLength }));
}

function convertEmptyToUndefined(text: string): string | undefined {
  return text === "" ? undefined : text;
}

export const nameInput = createTextInput(MAX_NAME_LENGTH).min(1, t("form.errors.nameRequired"));
export const lineInput = createTextInput(MAX_LINE_LENGTH);
export const optionalLineInput = lineInput.transform(convertEmptyToUndefined);
export const noteInput = createTextInput(MAX_NOTE_LENGTH).transform(convertEmptyToUndefined);

/** For a picker: a date or a record id. */
export const optionalSelectionInput = z.string().transform(convertEmptyToUndefined);

export const optionalPastDateInput = z
  .string()
  .refine((date) => date <= toLocalDate(new Date()), t("form.errors.futureDate"))
  .transform(convertEmptyToUndefined);

export const occurredAtInput = z
  .string()
  .refine((timestamp) => !isInFuture(timestamp, new Date()), t("form.errors.futureTime"));

export function createOptionalIntegerInput(min: number, max: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === "" || (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max),
      t("form.errors.integerRange", { min, max }),
    )
    .transform((text) => (text === "" ? undefined : Number(text)));
}

/** A number above 0. Text such as "1,250" is refused with both of its readings. */
export const optionalDecimalInput = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === "") return undefined;
    const input = parseNumberInput(text);
    if (input.status === "valid" && input.value > 0) return input.value;
    context.addIssue(
      input.status === "ambiguous"
        ? t("form.errors.ambiguousNumber", {
            text,
            grouped: input.grouped,
            decimal: input.decimal,
            unambiguousDecimal: toInputText(input.decimal),
          })
        : t(
            `form.errors.${input.status === "valid" || text.startsWith("-") ? "positiveNumber" : "numberFormat"}`,
          ),
    );
    return z.NEVER;
  });

/** Returns field text that parses back to `value`: 1.125 gets a trailing 0 to be unambiguous. */
export function toInputText(value: number | undefined): string {
  const text = value?.toString() ?? "";
  return parseNumberInput(text).status === "ambiguous" ? `${text}0` : text;
}
