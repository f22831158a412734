import { z } from "zod";

import type { Identified } from "@/domain/collection";
import { eventSchema } from "@/domain/event";
import { idSchema, timestampSchema } from "@/domain/field-schemas";

import { InvalidBackupError, type RecordListName, type RecordLocation } from "./backup-errors";
import {
  BACKUP_VERSION,
  backupAnimalSchema,
  backupSettingsSchema,
  backupTerrariumSchema,
  type Backup,
} from "./backup-format";

type JsonObject = Record<string, unknown>;

const ID_FIELDS = new Set(["id", "animalId", "terrariumId", "partnerAnimalId"]);
const TIMESTAMP_FIELDS = new Set([
  "exportedAt",
  "occurredAt",
  "createdAt",
  "updatedAt",
  "lastFedAt",
  "nextFeedAt",
]);

// `z.array` would copy each list before its records are validated.
const listSchema = z.custom<unknown[]>(Array.isArray);
const objectSchema = z.custom<JsonObject>(isJsonObject);

const envelopeSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  terrariums: listSchema,
  animals: listSchema,
  events: listSchema,
  settings: objectSchema.optional(),
  photos: objectSchema.optional(),
});

const photoSchema = z.base64();

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Rewrites a space before the time as `T`, and an offset such as `+0100` as `+01:00`. */
function normalizeTimestamp(text: string): string {
  const timestamp = text[10] === " " ? text.replace(" ", "T") : text;
  const offsetSign = timestamp[timestamp.length - 5];
  return timestamp[10] === "T" && (offsetSign === "+" || offsetSign === "-")
    ? `${timestamp.slice(0, -2)}:${timestamp.slice(-2)}`
    : timestamp;
}

/** Removes the null fields of `object` and normalizes its ids and timestamps, in place. */
function normalizeFields(object: JsonObject): void {
  for (const field in object) {
    const value = object[field];
    if (value === null) delete object[field];
    if (typeof value !== "string") continue;
    if (ID_FIELDS.has(field)) object[field] = value.toLowerCase();
    else if (TIMESTAMP_FIELDS.has(field)) object[field] = normalizeTimestamp(value);
  }
}

function getLocation(listName: RecordListName, index: number, record: unknown): RecordLocation {
  const name = isJsonObject(record) && typeof record.name === "string" ? record.name : undefined;
  return { listName, index, name };
}

function createFieldError(object: JsonObject, error: z.ZodError, location?: RecordLocation) {
  const [issue] = error.issues;
  const field = String(issue?.path[0]);
  // The egg counts have the only rule that spans two fields.
  return location && issue?.code === "custom"
    ? new InvalidBackupError({ kind: "noEggs", location }, error)
    : new InvalidBackupError(
        { kind: "invalidField", location, field, value: object[field] },
        error,
      );
}

function parseObject<Value>(object: JsonObject, schema: z.ZodType<Value>): Value {
  normalizeFields(object);
  const result = schema.safeParse(object);
  if (!result.success) throw createFieldError(object, result.error);
  return result.data;
}

function parseRecords<Item extends Identified>(
  listName: RecordListName,
  records: unknown[],
  schema: z.ZodType<Item>,
): Item[] {
  // Compiled here, so that launch does not pay for it.
  const compiledSchema = z.compile(schema);
  const ids = new Set<string>();
  return records.map((record, index) => {
    if (!isJsonObject(record)) {
      throw new InvalidBackupError({ kind: "invalidRecord", location: { listName, index } });
    }
    normalizeFields(record);
    const { success, data, error } = compiledSchema.safeParse(record);
    if (!success) throw createFieldError(record, error, getLocation(listName, index, record));
    if (ids.has(data.id)) {
      const location = getLocation(listName, index, record);
      throw new InvalidBackupError({ kind: "duplicateId", location });
    }
    ids.add(data.id);
    return data;
  });
}

function parsePhotos(photos: JsonObject): Map<string, string> {
  const photosById = new Map<string, string>();
  for (const [key, value] of Object.entries(photos)) {
    if (value === null || value === "") continue;
    // Many encoders wrap Base64 into lines.
    const isWrapped = typeof value === "string" && value.includes("\n");
    const base64 = photoSchema.safeParse(isWrapped ? value.replace(/\s/g, "") : value);
    const id = idSchema.safeParse(key.toLowerCase());
    if (!id.success || !base64.success) {
      throw new InvalidBackupError({ kind: "invalidPhoto", id: key });
    }
    photosById.set(id.data, base64.data);
  }
  return photosById;
}

/** Validates `json`, which it may modify. @throws InvalidBackupError for the first problem. */
export function parseBackup(json: unknown): Backup {
  if (!isJsonObject(json) || !("version" in json && "animals" in json)) {
    throw new InvalidBackupError({ kind: "notBackup" });
  }
  if (typeof json.version === "number" && json.version > BACKUP_VERSION) {
    throw new InvalidBackupError({ kind: "newerVersion" });
  }
  const envelope = parseObject(json, envelopeSchema);
  return {
    settings: parseObject(envelope.settings ?? {}, backupSettingsSchema),
    terrariums: parseRecords("terrariums", envelope.terrariums, backupTerrariumSchema),
    animals: parseRecords("animals", envelope.animals, backupAnimalSchema),
    events: parseRecords("events", envelope.events, eventSchema),
    photos: parsePhotos(envelope.photos ?? {}),
  };
}
