export type NumberInput =
  | { status: "valid"; value: number }
  | { status: "invalid" }
  /** The separator can be read as a decimal mark (`decimal`) or a thousands group (`grouped`). */
  | { status: "ambiguous"; decimal: number; grouped: number };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a non-negative number whose decimal mark is a point or a comma, in any locale. */
export function parseNumberInput(text: string): NumberInput {
  const trimmed = text.trim();
  const value = Number(trimmed.replace(",", "."));
  if (!DECIMAL_PATTERN.test(trimmed) || !Number.isFinite(value)) return { status: "invalid" };
  if (THOUSANDS_GROUP_PATTERN.test(trimmed)) {
    return { status: "ambiguous", decimal: value, grouped: Number(trimmed.replace(/[.,]/, "")) };
  }
  return { status: "valid", value };
}
