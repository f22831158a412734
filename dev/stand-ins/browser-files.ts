import type { Files } from "@/services/files";

import { chooseFile } from "./choose-file";

/** The parts of each temporary file. Its name serves as its URI. */
export const temporaryFiles = new Map<string, BlobPart[]>();

export const browserFiles: Files = {
  async pickFile() {
    const file = await chooseFile();
    if (!file) return undefined;
    return {
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      removeCopy() {},
    };
  },
  async createTemporaryFile(fileName) {
    const parts: BlobPart[] = [];
    temporaryFiles.set(fileName, parts);
    return { uri: fileName, append: async (text) => void parts.push(text) };
  },
};
