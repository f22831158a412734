import { z } from "zod";

import { parseNumberInput } from "@/domain/number-input";
import type { WeightUnit } from "@/domain/settings";
import { convertFromGrams, convertToGrams, MAX_GRAMS, MIN_GRAMS } from "@/domain/weight";
import { t } from "@/i18n";
import type { Formatter } from "@/i18n/formatter";

import { optionalDecimalInput, toInputText } from "../forms/input-schemas";

/** No animal weighs thousands of kilograms, so the separator in "1.125" is a decimal mark. */
const kilogramInput = z
  .string()
  .transform((text) => {
    const input = parseNumberInput(text);
    return input.status === "ambiguous" ? toInputText(input.decimal) : text;
  })
  .pipe(optionalDecimalInput);

/** Returns a schema that takes text in `unit` and returns grams. */
export function createWeightInput(unit: WeightUnit, formatter: Formatter) {
  const valueInput: z.ZodType<number | undefined, string> =
    unit === "kg" ? kilogramInput : optionalDecimalInput;
  return valueInput
    .pipe(z.number(t("care.weight.required")))
    .transform((value) => convertToGrams(value, unit))
    .refine(
      (grams) => grams >= MIN_GRAMS && grams <= MAX_GRAMS,
      t("care.weight.outOfRange", {
        min: formatter.formatWeight(MIN_GRAMS, "g"),
        max: formatter.formatWeight(MAX_GRAMS, "kg"),
      }),
    );
}

export function toWeightInputText(grams: number, unit: WeightUnit): string {
  const value = convertFromGrams(grams, unit);
  return unit === "kg" ? String(value) : toInputText(value);
}
