import type { Animal } from "./animal";
import type { BreedingEvent } from "./event";
import type { Settings } from "./settings";
import type { Terrarium } from "./terrarium";

/** Everything that is loaded at launch. Immutable: an unchanged member keeps its identity. */
export type Collection = {
  settings: Settings;
  terrariums: readonly Terrarium[];
  animals: readonly Animal[];
  /** Oldest first. */
  breedingEvents: readonly BreedingEvent[];
};

export type Identified = { id: string };

export function findById<Item extends Identified>(
  records: readonly Item[],
  id: string | undefined,
): Item | undefined {
  return records.find((record) => record.id === id);
}

export function indexById<Item extends Identified>(records: readonly Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns `records` with `saved` replaced in position or appended, and `removedIds` left out. */
export function mergeRecords<Item extends Identified>(
  records: readonly Item[],
  saved: readonly Item[],
  removedIds: readonly string[],
): Item[] {
  const recordsById = indexById(records);
  for (const record of saved) recordsById.set(record.id, record);
  for (const id of removedIds) recordsById.delete(id);
  return [...recordsById.values()];
}
