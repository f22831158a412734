import { render } from "@testing-library/react-native";
import { Camera, CameraView, type CameraViewProps } from "expo-camera";

import { CameraCodeScanner } from "../camera-code-scanner";
import { expoCamera } from "../expo-camera";

jest.mock("expo-camera", () => ({
  CameraView: jest.fn(() => null),
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
    requestCameraPermissionsAsync: jest.fn(async () => ({ status: "denied" })),
  },
}));

beforeEach(() => jest.clearAllMocks());

describe("expoCamera", () => {
  it("reads the permission without a prompt", async () => {
    expect(await expoCamera.getPermissionStatus()).toBe("undetermined");
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it("returns the answer to the prompt", async () => {
    expect(await expoCamera.requestPermission()).toBe("denied");
  });
});

describe("CameraCodeScanner", () => {
  const onScan = jest.fn();
  const onError = jest.fn();

  async function renderScanner() {
    await render(<CameraCodeScanner isTorchOn onScan={onScan} onError={onError} />);
    return jest.mocked(CameraView).mock.lastCall?.[0] as CameraViewProps;
  }

  it("scans only QR codes, with the back camera and the torch", async () => {
    expect(await renderScanner()).toMatchObject({
      facing: "back",
      enableTorch: true,
      barcodeScannerSettings: { barcodeTypes: ["qr"] },
    });
  });

  it("reports the text of a code", async () => {
    (await renderScanner()).onBarcodeScanned?.({ data: "text" } as never);

    expect(onScan).toHaveBeenCalledWith("text");
  });

  it("reports a mount error", async () => {
    (await renderScanner()).onMountError?.({ message: "Camera in use" });

    expect(onError).toHaveBeenCalledWith(new Error("Camera in use"));
  });
});
