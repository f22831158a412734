import { File, Paths } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

import type { SharedFileType, Sharing } from "@/services/sharing";

/** Android reads `mimeType`, and iOS reads `UTI`. */
const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  json: { mimeType: "application/json", UTI: "public.json" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  png: { mimeType: "image/png", UTI: "public.png" },
};

export const expoSharing: Sharing = {
  shareFile: (uri, type) => shareAsync(uri, SHARING_OPTIONS[type]),

  async captureView(viewRef, fileName) {
    const base64 = await captureRef(viewRef, { format: "png", result: "base64" });
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(base64, { encoding: "base64" });
    return file.uri;
  },
};
