import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { MAX_PHOTO_EDGE, type PhotoStorage } from "@/services/photo-storage";

const DIRECTORY_NAME = "photos";
const JPEG_QUALITY = 0.8;

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getFile(photoUri: string): File {
  return new File(Paths.document, photoUri);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Calls `write` with a new file and returns its `photoUri`. A failed write leaves no file. */
async function createPhoto(write: (file: File) => Promise<void>): Promise<string> {
  getDirectory().create({ idempotent: true });
  const photoUri = `${DIRECTORY_NAME}/${randomUUID()}.jpg`;
  try {
    await write(getFile(photoUri));
  } catch (error) {
    deleteIfExists(getFile(photoUri));
    throw error;
  }
  return photoUri;
}

/** Writes a JPEG to the cache directory. The bounds never upscale, and encoding drops GPS data. */
async function encodeJpeg(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_EDGE,
    maxHeight: MAX_PHOTO_EDGE,
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return new File(uri);
}

export const expoPhotoStorage: PhotoStorage = {
  resolveUri: (photoUri) => getFile(photoUri).uri,
  async importImage(sourceUri) {
    const jpegFile = await encodeJpeg(sourceUri);
    // The picker leaves a full-size copy in the cache directory.
    if (sourceUri.startsWith(Paths.cache.uri)) deleteIfExists(new File(sourceUri));
    return createPhoto((file) => jpegFile.move(file));
  },
  writeBase64: (base64) => createPhoto((file) => file.write(base64, { encoding: "base64" })),
  async readBase64(photoUri) {
    const file = getFile(photoUri);
    return file.exists ? file.base64() : undefined;
  },
  async getByteCount(photoUri) {
    const file = getFile(photoUri);
    return file.exists ? file.size : undefined;
  },
  remove: async (photoUri) => deleteIfExists(getFile(photoUri)),
  async listPhotoUris() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => `${DIRECTORY_NAME}/${name}`) : [];
  },
};
