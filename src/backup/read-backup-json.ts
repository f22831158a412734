import type { PickedFile } from "@/services/files";

import { InvalidBackupError } from "./backup-errors";
import { MAX_BACKUP_BYTE_COUNT } from "./backup-format";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function decodeText(bytes: Uint8Array): string {
  if (bytes.length === 0) throw new InvalidBackupError({ kind: "empty" });
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new InvalidBackupError({ kind: "zip" });
  }
  try {
    // Without `fatal`, text in another encoding would import with corrupted names.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new InvalidBackupError({ kind: "notText" }, error);
  }
}

async function readText(file: PickedFile): Promise<string> {
  try {
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw new InvalidBackupError({ kind: "tooLarge", byteCount: file.byteCount });
    }
    return decodeText(await file.readBytes());
  } finally {
    file.removeCopy();
  }
}

/** @throws InvalidBackupError when `file` exceeds the size limit or is not UTF-8 JSON. */
export async function readBackupJson(file: PickedFile): Promise<unknown> {
  const text = await readText(file);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidBackupError({ kind: "invalidJson" }, error);
  }
}
