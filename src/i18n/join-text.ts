import { t } from "./index";

/** "Ball python · 4 years old", without the details that are empty. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

/** "Atlas", "Atlas and Zeus" or "Atlas, Odin and Zeus". */
export function joinItems(items: readonly string[]): string {
  const lastItem = items.at(-1) ?? "";
  if (items.length < 2) return lastItem;
  return t("format.lastListItem", { items: items.slice(0, -1).join(", "), lastItem });
}
