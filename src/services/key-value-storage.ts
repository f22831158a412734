/** Synchronous storage in which each single call is atomic. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  /** Releases the disk space of removed and replaced values. */
  trim(): void;
}
