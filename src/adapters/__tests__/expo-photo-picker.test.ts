import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { expoPhotoPicker } from "../expo-photo-picker";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: "file:///camera.jpg" }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: "file:///library.jpg" }] })),
}));

beforeEach(() => jest.clearAllMocks());

it("opens the library for images without a permission request", async () => {
  const result = await expoPhotoPicker.pickPhoto("library");

  expect(result).toEqual({ status: "picked", sourceUri: "file:///library.jpg" });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ["images"] });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it("opens the camera once the permission is granted", async () => {
  const result = await expoPhotoPicker.pickPhoto("camera");

  expect(result).toEqual({ status: "picked", sourceUri: "file:///camera.jpg" });
});

it("does not open the camera when the permission is denied", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);

  expect(await expoPhotoPicker.pickPhoto("camera")).toEqual({ status: "denied" });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it("reports a cancellation", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhoto("library")).toEqual({ status: "cancelled" });
});
