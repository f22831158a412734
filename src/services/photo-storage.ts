/** The longest edge of an imported photo, in pixels. */
export const MAX_PHOTO_EDGE = 1280;

/** Photo files. Every `photoUri` is relative to the document directory, which can move. */
export interface PhotoStorage {
  /** Returns the absolute URI that an image view loads. */
  resolveUri(photoUri: string): string;
  /** Stores a JPEG copy of at most `MAX_PHOTO_EDGE` under a new unique name and returns its `photoUri`. */
  importImage(sourceUri: string): Promise<string>;
  /** Stores `base64` unchanged under a new unique name and returns its `photoUri`. */
  writeBase64(base64: string): Promise<string>;
  /** Resolves with undefined when the file is missing. */
  readBase64(photoUri: string): Promise<string | undefined>;
  /** Resolves with undefined when the file is missing. */
  getByteCount(photoUri: string): Promise<number | undefined>;
  /** Removing a missing file is not an error. */
  remove(photoUri: string): Promise<void>;
  /** Lists the files that exist at the time of the call, and none that is written later. */
  listPhotoUris(): Promise<string[]>;
}
