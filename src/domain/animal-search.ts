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

/**
 * Returns the entries with `status` that contain every word of `query`. A search among the active
 * animals also finds the sold and deceased ones.
 */
export function filterAnimals(
  entries: readonly AnimalEntry[],
  status: AnimalStatus,
  query: string,
): AnimalEntry[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries.filter(({ animal }) => animal.status === status);

  return entries.filter(({ animal, terrariumName = "" }) => {
    if (status !== "active" && animal.status !== status) return false;
    const text = normalizeText(`${animal.name} ${animal.species ?? ""} ${terrariumName}`);
    return words.every((word) => text.includes(word));
  });
}
