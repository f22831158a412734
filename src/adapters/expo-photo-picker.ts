import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { PhotoPicker } from "@/services/photo-picker";

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
      return { status: "denied" };

    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ["images"] });
    const asset = assets?.[0];
    return asset ? { status: "picked", sourceUri: asset.uri } : { status: "cancelled" };
  },
};
