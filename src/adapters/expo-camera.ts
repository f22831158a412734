import { Camera as ExpoCamera } from "expo-camera";

import type { Camera } from "@/services/camera";

export const expoCamera: Camera = {
  getPermissionStatus: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
};
