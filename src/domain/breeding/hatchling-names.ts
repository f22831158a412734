import type { Animal } from "../animal";
import type { LocalDate } from "../dates";
import { MAX_NAME_LENGTH } from "../field-schemas";

const NUMBER_SEPARATOR = " #";
/** The length of the year and of a four-digit number, with their separators. */
const SUFFIX_LENGTH = " 2027 #9999".length;

/** Returns "Juno 2027". A long `motherName` is shortened so that every numbered name fits. */
export function suggestNamePrefix(motherName: string, hatchDate: LocalDate): string {
  const name = motherName
    .slice(0, MAX_NAME_LENGTH - SUFFIX_LENGTH)
    // Drops the first half of a surrogate pair that `slice` has split.
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd();
  return `${name} ${hatchDate.slice(0, 4)}`;
}

/** Returns `count` names such as "Juno 2027 #1", continuing after the highest number in use. */
export function createHatchlingNames(
  namePrefix: string,
  count: number,
  animals: readonly Animal[],
): string[] {
  const prefix = `${namePrefix}${NUMBER_SEPARATOR}`;
  const highestNumber = animals
    .filter(({ name }) => name.startsWith(prefix))
    .map(({ name }) => Number(name.slice(prefix.length)))
    .filter(Number.isSafeInteger)
    .reduce((left, right) => Math.max(left, right), 0);
  return Array.from({ length: count }, (_, index) => `${prefix}${highestNumber + index + 1}`);
}
