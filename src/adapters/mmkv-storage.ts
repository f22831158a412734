import { createMMKV } from "react-native-mmkv";

import type { KeyValueStorage } from "@/services/key-value-storage";

/** MMKV overwrites an instance's only key in place, which an interruption would corrupt. */
const SENTINEL_KEY = "sentinel";

export function createMmkvStorage(): KeyValueStorage {
  // The default strategy discards every value when a checksum fails.
  const mmkv = createMMKV({ id: "mossback", recoveryStrategy: "recover-on-error" });
  if (!mmkv.contains(SENTINEL_KEY)) mmkv.set(SENTINEL_KEY, "1");

  return {
    getString: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys().filter((key) => key !== SENTINEL_KEY),
    trim: () => mmkv.trim(),
  };
}
