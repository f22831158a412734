import type { z } from "zod";

import type { KeyValueStorage } from "@/services/key-value-storage";

export class StorageLoadError extends Error {
  constructor(
    readonly key: string,
    cause: unknown,
  ) {
    super(`Failed to load the stored value with key "${key}"`, { cause });
    this.name = "StorageLoadError";
  }
}

/**
 * Returns the value of `key`, or undefined when `key` is absent.
 * @throws StorageLoadError when the value is not JSON that matches `schema`.
 */
export function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    const json = storage.getString(key);
    return json === undefined ? undefined : schema.parse(JSON.parse(json));
  } catch (error) {
    throw new StorageLoadError(key, error);
  }
}
