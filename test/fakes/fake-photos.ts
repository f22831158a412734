import type { PhotoPicker, PhotoPickResult } from "@/services/photo-picker";
import type { PhotoStorage } from "@/services/photo-storage";

import type { FakePermissions } from "./fake-permissions";

export function createFakePhotoStorage() {
  /** Base64 content by `photoUri`. */
  const files = new Map<string, string>();
  const state = { documentDirectory: "file:///documents/", fileCount: 0 };

  async function writeBase64(base64: string): Promise<string> {
    const photoUri = `photos/${++state.fileCount}.jpg`;
    files.set(photoUri, base64);
    return photoUri;
  }

  const photoStorage: PhotoStorage = {
    resolveUri: (photoUri) => state.documentDirectory + photoUri,
    importImage: (sourceUri) => writeBase64(btoa(sourceUri)),
    writeBase64,
    readBase64: async (photoUri) => files.get(photoUri),
    async getByteCount(photoUri) {
      const base64 = files.get(photoUri);
      return base64 === undefined ? undefined : Buffer.byteLength(base64, "base64");
    },
    remove: async (photoUri) => void files.delete(photoUri),
    listPhotoUris: async () => [...files.keys()],
  };
  return { ...photoStorage, files, state };
}

export function createFakePhotoPicker(permissions: FakePermissions) {
  const state = {
    nextResult: { status: "picked", sourceUri: "file:///picked.jpg" } as PhotoPickResult,
  };
  const photoPicker: PhotoPicker = {
    pickPhoto: async (source) =>
      (await permissions.request(source)) === "granted" ? state.nextResult : { status: "denied" },
  };
  return { ...photoPicker, state };
}
