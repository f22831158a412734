export type RecordListName = "terrariums" | "animals" | "events";

/** `index` is the zero-based position in the list. */
export type RecordLocation = { listName: RecordListName; index: number; name?: string };

export type BackupProblem =
  | { kind: "empty" | "zip" | "notText" | "invalidJson" | "notBackup" | "newerVersion" }
  | { kind: "tooLarge"; byteCount: number }
  | { kind: "invalidPhoto"; id: string }
  | { kind: "invalidField"; location?: RecordLocation; field: string; value: unknown }
  | {
      kind: "invalidRecord" | "duplicateId" | "unknownAnimal" | "noEggs";
      location: RecordLocation;
    };

/** A picked file cannot be imported. Nothing has changed. */
export class InvalidBackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    cause?: unknown,
  ) {
    super(`Invalid backup file: ${problem.kind}`, { cause });
    this.name = "InvalidBackupError";
  }
}

/** An export would exceed the size that an import accepts. */
export class BackupTooLargeError extends Error {
  constructor(
    readonly byteCount: number,
    readonly fitsWithoutPhotos: boolean,
  ) {
    super(`The backup exceeds MAX_BACKUP_BYTE_COUNT with byteCount ${byteCount}`);
    this.name = "BackupTooLargeError";
  }
}
