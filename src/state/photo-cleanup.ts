import { hasSetAsideValues } from "./storage/set-aside";
import type { Store } from "./store";

function getReferencedPhotoUris(store: Store): Set<string | undefined> {
  const { animals, terrariums } = store.getCollection();
  return new Set([...animals, ...terrariums].map((record) => record.photoUri));
}

/** Deletes the file of `photoUri` unless a record references it. Logs a failure; never rejects. */
export async function removePhoto(store: Store, photoUri: string | undefined): Promise<void> {
  if (!photoUri || getReferencedPhotoUris(store).has(photoUri)) return;
  try {
    await store.services.photoStorage.remove(photoUri);
  } catch (error) {
    store.services.logger.logError(`Failed to remove photoUri "${photoUri}"`, error);
  }
}

/**
 * Deletes the unreferenced files of earlier launches. Call it only at launch: the listing then
 * predates every file that a form or an import of this launch writes before its commit.
 */
export async function removeOrphanedPhotos(store: Store): Promise<void> {
  const { storage, photoStorage, logger } = store.services;
  try {
    // A value that failed to load may reference any of the files.
    if (hasSetAsideValues(storage)) return;
    const photoUris = await photoStorage.listPhotoUris();
    const referencedUris = getReferencedPhotoUris(store);
    const orphanedUris = photoUris.filter((photoUri) => !referencedUris.has(photoUri));
    for (const photoUri of orphanedUris) await removePhoto(store, photoUri);
  } catch (error) {
    logger.logError("Failed to list the orphaned photos", error);
  }
}
