import { z } from "zod";

import { SCHEMA_VERSION } from "@/domain/settings";
import type { KeyValueStorage } from "@/services/key-value-storage";
import { readValue } from "@/state/storage/read-value";
import {
  ANIMALS_KEY,
  BREEDING_EVENTS_KEY,
  JOURNAL_KEY,
  SETTINGS_KEY,
  TERRARIUMS_KEY,
} from "@/state/storage/storage-keys";

const CONTENT_BY_KEY = new Map<string, StoredContent>([
  [SETTINGS_KEY, "settings"],
  [TERRARIUMS_KEY, "terrariums"],
  [ANIMALS_KEY, "animals"],
  [BREEDING_EVENTS_KEY, "breedingEvents"],
  [JOURNAL_KEY, "journal"],
]);

const versionSchema = z.object({ schemaVersion: z.number() });

type StoredContent =
  "settings" | "terrariums" | "animals" | "breedingEvents" | "careEvents" | "journal";

/** Returns what the value of `key` holds. */
export function getStoredContent(key: string): StoredContent {
  return CONTENT_BY_KEY.get(key) ?? "careEvents";
}

/** Returns whether a later release wrote `storage`, in which case no value may be set aside. */
export function hasNewerSchemaVersion(storage: KeyValueStorage): boolean {
  try {
    const settings = readValue(storage, SETTINGS_KEY, versionSchema);
    return settings !== undefined && settings.schemaVersion > SCHEMA_VERSION;
  } catch {
    // Unreadable settings have no version. The load that failed has already been logged.
    return false;
  }
}
