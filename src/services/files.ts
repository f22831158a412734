export type PickedFile = {
  byteCount: number;
  /** Decodes the file as UTF-8, without a byte order mark. */
  readText(): Promise<string>;
};

export type TemporaryFile = {
  uri: string;
  append(text: string): Promise<void>;
};

export interface Files {
  /** Opens the system file picker. Resolves with undefined when it is cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Creates an empty file in the cache directory, replacing any file named `fileName`. */
  createTemporaryFile(fileName: string): Promise<TemporaryFile>;
}
