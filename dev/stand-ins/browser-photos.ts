import type { FakePermissions } from "@test/fakes/fake-permissions";
import { createStore, del, entries, set } from "idb-keyval";

import type { PhotoPicker } from "@/services/photo-picker";
import { MAX_PHOTO_EDGE, type PhotoStorage } from "@/services/photo-storage";

import { chooseFile } from "./choose-file";

const JPEG_DATA_URI_PREFIX = "data:image/jpeg;base64,";

const database = createStore("mossback-photos", "photos");

/** Returns the image as base64 JPEG, scaled down to `MAX_PHOTO_EDGE`. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(image.width, image.height));
  const canvas = document.createElement("canvas");
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", 0.8).slice(JPEG_DATA_URI_PREFIX.length);
}

/** Serves reads from memory and writes through to IndexedDB. */
export async function loadBrowserPhotoStorage(): Promise<PhotoStorage> {
  const base64ByUri = new Map(await entries<string, string>(database));

  async function writeBase64(base64: string): Promise<string> {
    const photoUri = `photos/${crypto.randomUUID()}.jpg`;
    await set(photoUri, base64, database);
    base64ByUri.set(photoUri, base64);
    return photoUri;
  }

  return {
    // A missing photo resolves to an empty image, which fails to load as a missing file does.
    resolveUri: (photoUri) => JPEG_DATA_URI_PREFIX + (base64ByUri.get(photoUri) ?? ""),
    importImage: async (sourceUri) => writeBase64(await encodeJpeg(sourceUri)),
    writeBase64,
    readBase64: async (photoUri) => base64ByUri.get(photoUri),
    async getByteCount(photoUri) {
      const base64 = base64ByUri.get(photoUri);
      return base64 === undefined ? undefined : atob(base64).length;
    },
    async remove(photoUri) {
      base64ByUri.delete(photoUri);
      await del(photoUri, database);
    },
    listPhotoUris: async () => [...base64ByUri.keys()],
  };
}

/** Both sources open the browser's file chooser. */
export function createBrowserPhotoPicker(permissions: FakePermissions): PhotoPicker {
  return {
    async pickPhoto(source) {
      if ((await permissions.request(source)) !== "granted") return { status: "denied" };
      const file = await chooseFile("image/*");
      return file
        ? { status: "picked", sourceUri: URL.createObjectURL(file) }
        : { status: "cancelled" };
    },
  };
}
