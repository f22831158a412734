import { z } from "zod";

import { mergeRecords, type Identified } from "@/domain/collection";
import type { KeyValueStorage } from "@/services/key-value-storage";
import type { Logger } from "@/services/logger";

import { readValue } from "./read-value";
import { JOURNAL_KEY } from "./storage-keys";

/** The change to one key: a complete value, or the records saved to and removed from a list. */
type Patch =
  | { key: string; value: object }
  | { key: string; saved: readonly Identified[]; removedIds: readonly string[] };

/** A patch with the value that results from it. */
export type Write = { patch: Patch; value: object };

const recordListSchema = z.array(z.looseObject({ id: z.string() }));

const journalSchema = z.array(
  z.union([
    z.object({ key: z.string(), value: z.looseObject({}) }),
    z.object({ key: z.string(), saved: recordListSchema, removedIds: z.array(z.string()) }),
  ]),
);

function writeValue(storage: KeyValueStorage, key: string, value: object): void {
  if (Array.isArray(value) && value.length === 0) storage.remove(key);
  else storage.set(key, JSON.stringify(value));
}

function applyPatch(storage: KeyValueStorage, patch: Patch): void {
  if ("value" in patch) {
    writeValue(storage, patch.key, patch.value);
    return;
  }
  const records = readValue(storage, patch.key, recordListSchema) ?? [];
  writeValue(storage, patch.key, mergeRecords<Identified>(records, patch.saved, patch.removedIds));
}

/** Completes an interrupted transaction. Patches are idempotent, so this may be interrupted too. */
export function replayJournal(storage: KeyValueStorage): void {
  const patches = readValue(storage, JOURNAL_KEY, journalSchema);
  if (!patches) return;
  for (const patch of patches) applyPatch(storage, patch);
  storage.remove(JOURNAL_KEY);
}

/**
 * Stores all of `writes` or, when it throws, none. The transaction is durable once the journal is
 * written, so a later failure is logged and left to `replayJournal`.
 */
export function writeAtomically(
  storage: KeyValueStorage,
  logger: Logger,
  writes: readonly Write[],
): void {
  replayJournal(storage);
  const writeValues = () =>
    writes.forEach(({ patch, value }) => writeValue(storage, patch.key, value));
  if (writes.length <= 1) {
    writeValues();
    return;
  }

  storage.set(JOURNAL_KEY, JSON.stringify(writes.map(({ patch }) => patch)));
  try {
    writeValues();
    storage.remove(JOURNAL_KEY);
  } catch (error) {
    logger.logError(`Failed to apply a journal of ${writes.length} patches`, error);
  }
}
