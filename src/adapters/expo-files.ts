import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { Files } from "@/services/files";

const CHUNK_BYTE_COUNT = 4 * 1024 * 1024;
const TEMPORARY_DIRECTORY_NAME = "backup";

/** Reads in chunks, because `File.bytes` holds the whole file on Android's small Java heap. */
async function readBytes(file: File): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length;) {
      const chunk = await handle.readBytes(Math.min(CHUNK_BYTE_COUNT, bytes.length - offset));
      if (chunk.length === 0) {
        throw new RangeError(`File ended at offset ${offset}, expected ${bytes.length} bytes`);
      }
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  } finally {
    handle.close();
  }
}

export const expoFiles: Files = {
  async pickFile() {
    // Android's providers report JSON under several MIME types, so a filter would hide backups.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return {
      byteCount: file.size,
      readBytes: () => readBytes(file),
      removeCopy: () => file.delete(),
    };
  },

  async createTemporaryFile(fileName) {
    const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    return { uri: file.uri, append: (text) => file.write(text, { append: true }) };
  },
};
