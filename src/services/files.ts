export type PickedFile = {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Removes the copy that the picker made. The original is not affected. */
  removeCopy(): void;
};

export type TemporaryFile = {
  uri: string;
  /** Appends `text` as UTF-8. */
  append(text: string): Promise<void>;
};

export interface Files {
  /** Opens the system file picker. Resolves with undefined when it is cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Creates an empty file in the cache directory, and removes the previous temporary file. */
  createTemporaryFile(fileName: string): Promise<TemporaryFile>;
}
