import type { Identified } from "@/domain/collection";
import type { PickedFile } from "@/services/files";
import { removePhoto } from "@/state/photo-cleanup";
import type { Store } from "@/state/store";

import type { Backup } from "./backup-format";
import type { ReportProgress } from "./backup-progress";
import { parseBackup } from "./parse-backup";
import { planImport, type ImportPlan } from "./plan-import";
import { readBackupJson } from "./read-backup-json";

export type ImportCounts = Record<
  "animals" | "terrariums" | "events" | "photos",
  { imported: number; skipped: number }
>;

function createCounts(imported: number, total: number) {
  return { imported, skipped: total - imported };
}

function commitImport(
  store: Store,
  backup: Backup,
  plan: ImportPlan,
  photoUrisByRecord: Map<Identified, string>,
): void {
  const attachPhoto = <Item extends Identified>(record: Item) => ({
    ...record,
    photoUri: photoUrisByRecord.get(record),
  });
  const { settings } = store.getCollection();
  store.commitTransaction({
    settings: settings.onboardingDone
      ? undefined
      : { ...settings, ...backup.settings, onboardingDone: true },
    savedTerrariums: plan.terrariums.map(attachPhoto),
    savedAnimals: plan.animals.map(attachPhoto),
    savedEvents: plan.events.concat(plan.impliedFeedings, plan.relinkedMatings),
  });
}

/**
 * Adds the records of `file` whose ids are not stored yet. Photos are written under new names before
 * the single commit, so an interruption leaves at most unreferenced files, which launch removes.
 * When it throws, nothing has changed.
 * @throws InvalidBackupError
 * @throws StorageLoadError
 */
export async function importBackup(
  store: Store,
  file: PickedFile,
  reportProgress?: ReportProgress,
): Promise<ImportCounts> {
  await reportProgress?.({ step: "read", fraction: 0.05 });
  const json = await readBackupJson(file);
  await reportProgress?.({ step: "validate", fraction: 0.25 });
  const backup = parseBackup(json);
  const plan = planImport(store, backup);

  const photos = [...plan.terrariums, ...plan.animals].flatMap((record) => {
    const base64 = backup.photos.get(record.id);
    return base64 ? { record, base64 } : [];
  });
  const photoUrisByRecord = new Map<Identified, string>();
  try {
    for (const [index, { record, base64 }] of photos.entries()) {
      await reportProgress?.({
        step: "writePhotos",
        fraction: 0.4 + (0.4 * index) / photos.length,
      });
      photoUrisByRecord.set(record, await store.services.photoStorage.writeBase64(base64));
    }
    await reportProgress?.({ step: "commit", fraction: 0.8 });
    commitImport(store, backup, plan, photoUrisByRecord);
  } catch (error) {
    for (const photoUri of photoUrisByRecord.values()) await removePhoto(store, photoUri);
    throw error;
  }

  return {
    animals: createCounts(plan.animals.length, backup.animals.length),
    terrariums: createCounts(plan.terrariums.length, backup.terrariums.length),
    events: createCounts(plan.events.length, backup.events.length),
    photos: createCounts(photos.length, backup.photos.size),
  };
}
