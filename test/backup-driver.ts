import { exportBackup } from "@/backup/export-backup";
import { importBackup } from "@/backup/import-backup";
import { createStore } from "@/state/store";

import { createPickedFile } from "./fakes/fake-files";
import type { FakeServices } from "./fakes/fake-services";

/** Resolves with the content of a backup of `services`. */
export async function exportText(services: FakeServices, includePhotos = true) {
  const { uri } = await exportBackup(createStore(services), { includePhotos });
  return services.files.readTemporaryFile(uri);
}

export function importText(services: FakeServices, text: string) {
  return importBackup(createStore(services), createPickedFile(text));
}

/** Returns a version 1 backup with empty lists, unless `fields` says otherwise. */
export function buildBackupText(fields: object = {}): string {
  const lists = { terrariums: [], animals: [], events: [], photos: {} };
  return JSON.stringify({ version: 1, exportedAt: "2027-01-10T08:00:00Z", ...lists, ...fields });
}

export function readSharedText(services: FakeServices): string {
  return services.files.readTemporaryFile(services.sharing.sharedFiles.at(-1)!.uri);
}

/** Returns what a launch loads, without the fields of one phone and with each photo's content. */
export function readRecords(services: FakeServices) {
  const store = createStore(services);
  const { settings, terrariums, animals, breedingEvents } = store.getCollection();
  const replacePhotoUri = <Item extends { photoUri?: string }>({ photoUri, ...record }: Item) => ({
    ...record,
    photo: photoUri && (services.photoStorage.files.get(photoUri) ?? "missing"),
  });
  return {
    settings: { ...settings, lastBackupAt: undefined },
    terrariums: terrariums.map(replacePhotoUri),
    animals: animals.map(({ notificationId, ...animal }) => replacePhotoUri(animal)),
    careEvents: animals.flatMap(({ id }) => store.getCareEvents(id)),
    breedingEvents,
  };
}
