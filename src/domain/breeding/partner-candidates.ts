import type { Animal } from "../animal";
import { findSpeciesName } from "../species";
import { compareNames, normalizeText } from "../text";

function getSpeciesKey({ species }: Animal): string {
  return normalizeText(findSpeciesName(species) ?? species ?? "");
}

/** False when either sex is unknown. */
export function hasSameSex(left: Animal, right: Animal): boolean {
  return left.sex !== "unknown" && left.sex === right.sex;
}

/** False when either species is absent. A common and a scientific name can be one species. */
export function hasDifferentSpecies(left: Animal, right: Animal): boolean {
  const [leftKey, rightKey] = [left, right].map(getSpeciesKey);
  return leftKey !== "" && rightKey !== "" && leftKey !== rightKey;
}

/** Returns the other animals: active first, then the same species, the other sex, and by name. */
export function sortPartnerCandidates(animal: Animal, animals: readonly Animal[]): Animal[] {
  const speciesKey = getSpeciesKey(animal);
  return animals
    .filter(({ id }) => id !== animal.id)
    .map((candidate) => ({
      candidate,
      isInactive: Number(candidate.status !== "active"),
      isOtherSpecies: Number(getSpeciesKey(candidate) !== speciesKey),
      sexRank: hasSameSex(animal, candidate) ? 2 : Number(candidate.sex === "unknown"),
    }))
    .sort(
      (left, right) =>
        left.isInactive - right.isInactive ||
        left.isOtherSpecies - right.isOtherSpecies ||
        left.sexRank - right.sexRank ||
        compareNames(left.candidate, right.candidate),
    )
    .map(({ candidate }) => candidate);
}

const MOTHER_SEX_RANKS = { female: 0, unknown: 1, male: 2 };

/** Returns the active animals: females first, males last, and each group by name. */
export function sortMotherCandidates(animals: readonly Animal[]): Animal[] {
  return animals
    .filter(({ status }) => status === "active")
    .sort(
      (left, right) =>
        MOTHER_SEX_RANKS[left.sex] - MOTHER_SEX_RANKS[right.sex] || compareNames(left, right),
    );
}
