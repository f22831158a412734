import { indexById, type Collection } from "@/domain/collection";
import { toLocalDate } from "@/domain/dates";
import type { AnimalEvent } from "@/domain/event";
import type { TemporaryFile } from "@/services/files";
import type { PhotoStorage } from "@/services/photo-storage";
import type { Store } from "@/state/store";

import { BackupTooLargeError } from "./backup-errors";
import {
  BACKUP_VERSION,
  backupAnimalSchema,
  backupSettingsSchema,
  backupTerrariumSchema,
  MAX_BACKUP_BYTE_COUNT,
} from "./backup-format";
import type { ReportProgress } from "./backup-progress";

const FILE_END = "}}\n";

type Photo = { id: string; photoUri: string };
type ExportOptions = { includePhotos: boolean; reportProgress?: ReportProgress };
type ExportResult = { uri: string; missingPhotoCount: number };

/** Returns the start of the file, up to the opening bracket of `events`. */
function serializeHeader({ settings, terrariums, animals }: Collection, now: Date): string {
  const header = JSON.stringify({
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    settings: backupSettingsSchema.parse(settings),
    terrariums: terrariums.map((terrarium) => backupTerrariumSchema.parse(terrarium)),
    animals: animals.map((animal) => backupAnimalSchema.parse(animal)),
  });
  return `${header.slice(0, -1)},"events":[`;
}

function serializePhoto(id: string, base64: string, isFirst: boolean): string {
  return `${isFirst ? "" : ","}\n"${id}":"${base64}"`;
}

/**
 * Events outlive their animal when the `animals` value is set aside, and an import refuses those.
 * Such a mating moves to its partner; any other such event is left out.
 */
function listImportableBreedingEvents({ animals, breedingEvents }: Collection): AnimalEvent[] {
  const animalsById = indexById(animals);
  return breedingEvents.flatMap((event) => {
    if (animalsById.has(event.animalId)) return event;
    const partner = event.type === "mating" && animalsById.get(event.partnerAnimalId ?? "");
    return partner
      ? { ...event, animalId: partner.id, partnerAnimalId: undefined, partnerName: undefined }
      : [];
  });
}

/** Appends everything before the first photo, one animal at a time. Resolves with the byte count. */
async function appendRecords(
  store: Store,
  collection: Collection,
  file: TemporaryFile,
  reportProgress?: ReportProgress,
): Promise<number> {
  const encoder = new TextEncoder();
  let byteCount = 0;
  let separator = "";

  async function appendText(text: string): Promise<void> {
    byteCount += encoder.encode(text).length;
    if (byteCount + FILE_END.length > MAX_BACKUP_BYTE_COUNT) {
      throw new BackupTooLargeError(byteCount, false);
    }
    await file.append(text);
  }

  async function appendEvents(events: readonly AnimalEvent[]): Promise<void> {
    if (events.length === 0) return;
    await appendText(`${separator}\n${JSON.stringify(events).slice(1, -1)}`);
    separator = ",";
  }

  const { animals } = collection;
  await appendText(serializeHeader(collection, new Date()));
  for (const [index, animal] of animals.entries()) {
    await reportProgress?.({ step: "records", fraction: (0.5 * index) / animals.length });
    await appendEvents(store.getCareEvents(animal.id));
  }
  await appendEvents(listImportableBreedingEvents(collection));
  await appendText(`],\n"photos":{`);
  return byteCount;
}

function listPhotos({ terrariums, animals }: Collection): Photo[] {
  return [...terrariums, ...animals].flatMap(({ id, photoUri }) =>
    photoUri ? { id, photoUri } : [],
  );
}

/** Resolves with the number of bytes that `photos` add to the file. */
async function measurePhotos(photoStorage: PhotoStorage, photos: Photo[]): Promise<number> {
  let byteCount = 0;
  for (const { id, photoUri } of photos) {
    const fileByteCount = await photoStorage.getByteCount(photoUri);
    if (fileByteCount === undefined) continue;
    byteCount += serializePhoto(id, "", false).length + 4 * Math.ceil(fileByteCount / 3);
  }
  return byteCount;
}

/**
 * Writes a backup to a temporary file. It holds one photo in memory at a time.
 * @throws BackupTooLargeError when an import would refuse the file.
 * @throws StorageLoadError
 */
export async function exportBackup(
  store: Store,
  { includePhotos, reportProgress }: ExportOptions,
): Promise<ExportResult> {
  const { files, photoStorage } = store.services;
  await reportProgress?.({ step: "records", fraction: 0 });
  const collection = store.getCollection();
  const file = await files.createTemporaryFile(`mossback-backup-${toLocalDate(new Date())}.json`);
  const recordByteCount = await appendRecords(store, collection, file, reportProgress);

  const photos = includePhotos ? listPhotos(collection) : [];
  const byteCount = recordByteCount + (await measurePhotos(photoStorage, photos)) + FILE_END.length;
  if (byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupTooLargeError(byteCount, true);

  let photoCount = 0;
  for (const [index, { id, photoUri }] of photos.entries()) {
    await reportProgress?.({ step: "readPhotos", fraction: 0.5 + (0.5 * index) / photos.length });
    const base64 = await photoStorage.readBase64(photoUri);
    if (base64 === undefined) continue;
    await file.append(serializePhoto(id, base64, photoCount === 0));
    photoCount++;
  }
  await file.append(FILE_END);
  return { uri: file.uri, missingPhotoCount: photos.length - photoCount };
}
