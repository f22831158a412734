import type { Files, PickedFile } from "@/services/files";

/** Returns a picked file that contains `content`; a string is encoded as UTF-8. */
export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === "string" ? Buffer.from(content) : content;
  return { byteCount: bytes.length, readBytes: async () => bytes, removeCopy() {} };
}

export function createFakeFiles() {
  const chunksByUri = new Map<string, string[]>();
  const state = { nextPickedFile: undefined as PickedFile | undefined };
  const files: Files = {
    pickFile: async () => state.nextPickedFile,
    async createTemporaryFile(fileName) {
      const uri = `file:///cache/${fileName}`;
      const chunks: string[] = [];
      chunksByUri.clear();
      chunksByUri.set(uri, chunks);
      return { uri, append: async (text) => void chunks.push(text) };
    },
  };
  return {
    ...files,
    state,
    readTemporaryFile(uri: string): string {
      const chunks = chunksByUri.get(uri);
      if (!chunks) throw new RangeError(`No temporary file with uri ${uri}`);
      return chunks.join("");
    },
    /** Makes the picker return a file that contains `text`. */
    setPickedText(text: string) {
      state.nextPickedFile = createPickedFile(text);
    },
  };
}
