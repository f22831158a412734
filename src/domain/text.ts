const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

/** Orders by name with numeric collation: "Tub 2" precedes "Tub 10". */
export function compareNames(left: { name: string }, right: { name: string }): number {
  return nameCollator.compare(left.name, right.name);
}

/** Returns `text` in lower case without accents, typographic apostrophes or outer whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/’/g, "'")
    .toLowerCase()
    .trim();
}
