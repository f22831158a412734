import type { Animal, AnimalStatus } from "./animal";
import { indexById } from "./collection";
import { compareByNextFeeding } from "./feeding-status";
import type { Terrarium } from "./terrarium";
import { normalizeText } from "./text";

export type AnimalEntry = { animal: Animal; terrariumName: string | undefined };

/** Returns the animals in display order, each with the name of its terrarium. */
export function listAnimals(
  animals: readonly Animal[],
  terrariums: readonly Terrarium[],
): AnimalEntry[] {
  const terrariumsById = indexById(terrariums);
  return [...animals].sort(compareByNextFeeding).map((animal) => ({
    animal,
    terrariumName: terrariumsById.get(animal.terrariumId ?? "")?.name,
  }));
}

function getSearchText({ animal, terrariumName = "" }: AnimalEntry): string {
  return normalizeText(`${animal.name} ${animal.species ?? ""} ${terrariumName}`);
}

/**
 * Returns the entries with `status` that contain `query`, or else those in which each word of it
 * starts a word. A search among the active animals also finds the sold and deceased ones.
 */
export function filterAnimals(
  entries: readonly AnimalEntry[],
  status: AnimalStatus,
  query: string,
): AnimalEntry[] {
  const phrase = normalizeText(query);
  if (phrase === "") return entries.filter(({ animal }) => animal.status === status);

  const candidates = entries.filter(
    ({ animal }) => status === "active" || animal.status === status,
  );
  const phraseMatches = candidates.filter((entry) => getSearchText(entry).includes(phrase));
  if (phraseMatches.length > 0) return phraseMatches;

  const words = phrase.split(/\s+/);
  return candidates.filter((entry) => {
    const text = ` ${getSearchText(entry)}`;
    return words.every((word) => text.includes(` ${word}`));
  });
}
