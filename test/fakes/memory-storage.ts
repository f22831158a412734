import type { KeyValueStorage } from "@/services/key-value-storage";

export function createMemoryStorage(entries: Iterable<[string, string]> = []) {
  const values = new Map(entries);
  const readKeys: string[] = [];
  let writtenCharacterCount = 0;
  let remainingWriteCount = Infinity;

  function consumeWrite(key: string): void {
    if (remainingWriteCount-- <= 0) throw new Error(`Simulated write failure for key "${key}"`);
  }

  const storage: KeyValueStorage = {
    getString(key) {
      readKeys.push(key);
      return values.get(key);
    },
    set(key, value) {
      consumeWrite(key);
      writtenCharacterCount += key.length + value.length;
      values.set(key, value);
    },
    remove(key) {
      consumeWrite(key);
      values.delete(key);
    },
    getAllKeys: () => [...values.keys()],
    trim() {},
  };

  return {
    ...storage,
    values,
    readKeys,
    /** Equal to the byte count for ASCII data. */
    getWrittenCharacterCount: () => writtenCharacterCount,
    /** Makes every `set` and `remove` throw after `writeCount` more; `Infinity` ends the failure. */
    failAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
  };
}
