import type { KeyValueStorage } from "@/services/key-value-storage";

const SET_ASIDE_PREFIX = "set-aside/";

/** Moves the value of `key` to a new key that ends in `uniqueId`. An interruption leaves both. */
export function setValueAside(storage: KeyValueStorage, key: string, uniqueId: string): void {
  const value = storage.getString(key);
  if (value === undefined) return;
  storage.set(`${SET_ASIDE_PREFIX}${key}/${uniqueId}`, value);
  storage.remove(key);
}

export function hasSetAsideValues(storage: KeyValueStorage): boolean {
  return storage.getAllKeys().some((key) => key.startsWith(SET_ASIDE_PREFIX));
}
