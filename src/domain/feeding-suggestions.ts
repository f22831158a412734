import type { CareEvent } from "./event";
import { normalizeText } from "./text";

const MAX_SUGGESTION_COUNT = 5;

/** Returns the distinct foods of `events`, which are ordered oldest first, newest first. */
export function listEarlierFoods(events: readonly CareEvent[]): string[] {
  const foods = events.flatMap((event) => (event.type === "feeding" && event.foodType) || []);
  return [...new Set(foods.reverse())];
}

/** Returns the foods that contain `query` or, when `query` is one of `foods`, the other foods. */
export function suggestFoods(query: string, foods: readonly string[]): string[] {
  const normalizedQuery = normalizeText(query);
  const matches = foods.includes(query)
    ? foods.filter((food) => food !== query)
    : foods.filter((food) => normalizeText(food).includes(normalizedQuery));
  return matches.slice(0, MAX_SUGGESTION_COUNT);
}
