export type PhotoSource = "camera" | "library";

export type PhotoPickResult =
  { status: "picked"; sourceUri: string } | { status: "cancelled" } | { status: "denied" };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
