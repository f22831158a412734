import type { Timestamp } from "./dates";
import type { WeightEvent } from "./event";
import type { WeightUnit } from "./settings";

export const MIN_GRAMS = 0.01;
export const MAX_GRAMS = 1_000_000;

const GRAMS_PER_UNIT: Record<WeightUnit, number> = { g: 1, kg: 1000 };

/** Rounds to 0.01 g, the precision of every weight that the app records. */
export function roundGrams(grams: number): number {
  return Math.round(grams * 100) / 100;
}

export function convertToGrams(value: number, unit: WeightUnit): number {
  return roundGrams(value * GRAMS_PER_UNIT[unit]);
}

export function convertFromGrams(grams: number, unit: WeightUnit): number {
  return Number((roundGrams(grams) / GRAMS_PER_UNIT[unit]).toFixed(5));
}

/** Returns the entry that precedes a weighing at `occurredAt`. `weights` is oldest first. */
export function findPreviousWeight(
  weights: readonly WeightEvent[],
  occurredAt: Timestamp,
  editedEventId: string | undefined,
): WeightEvent | undefined {
  const instant = Date.parse(occurredAt);
  const editedIndex = weights.findIndex(({ id }) => id === editedEventId);
  return weights.findLast((weight, index) => {
    if (index === editedIndex) return false;
    const offset = Date.parse(weight.occurredAt) - instant;
    return offset < 0 || (offset === 0 && (editedIndex === -1 || index < editedIndex));
  });
}

/** Returns whether two weights differ by a factor of 100 or more, as a wrong unit makes them. */
export function isImplausibleChange(previousGrams: number, grams: number): boolean {
  return Math.max(grams / previousGrams, previousGrams / grams) >= 100;
}
