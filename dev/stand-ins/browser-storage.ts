import { createMemoryStorage } from "@test/fakes/memory-storage";
import { clear, createStore, del, entries, set } from "idb-keyval";

const database = createStore("mossback-storage", "values");
const encoder = new TextEncoder();

/** Serves reads from memory and writes through to IndexedDB, which keeps the order of writes. */
export async function loadBrowserStorage() {
  const memory = createMemoryStorage(await entries<string, string>(database));
  let writtenByteCount = 0;
  return {
    getString: memory.getString,
    getAllKeys: memory.getAllKeys,
    trim: memory.trim,
    set(key: string, value: string) {
      memory.set(key, value);
      writtenByteCount += encoder.encode(key + value).length;
      void set(key, value, database);
    },
    remove(key: string) {
      memory.remove(key);
      void del(key, database);
    },
    getWrittenByteCount: () => writtenByteCount,
    async clear() {
      memory.values.clear();
      await clear(database);
    },
  };
}
