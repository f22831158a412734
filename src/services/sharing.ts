import type { RefObject } from "react";
import type { ViewInstance } from "react-native";

export type SharedFileType = "json" | "pdf" | "png";

export interface Sharing {
  /** Opens the share sheet. Resolves when it closes, after a cancellation too. */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  /** Writes a mounted view to a PNG file named `fileName` and returns its URI. */
  captureView(viewRef: RefObject<ViewInstance | null>, fileName: string): Promise<string>;
}
