import type { Files, PickedFile } from "@/services/files";

export function createFakeFiles() {
  const chunksByUri = new Map<string, string[]>();
  const state = { nextPickedFile: undefined as PickedFile | undefined };
  const files: Files = {
    pickFile: async () => state.nextPickedFile,
    async createTemporaryFile(fileName) {
      const uri = `file:///cache/${fileName}`;
      const chunks: string[] = [];
      chunksByUri.set(uri, chunks);
      return { uri, append: async (text) => void chunks.push(text) };
    },
  };
  return {
    ...files,
    state,
    readTemporaryFile: (uri: string) => chunksByUri.get(uri)?.join(""),
    /** Makes the picker return a file that contains `text`. */
    setPickedText(text: string) {
      const bytes = Buffer.from(text);
      state.nextPickedFile = {
        byteCount: bytes.length,
        readText: async () => new TextDecoder().decode(bytes),
      };
    },
  };
}
