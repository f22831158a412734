import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

import type { CodeScannerProps } from "@/services/views";

export function CameraCodeScanner({ isTorchOn, onScan, onError }: CodeScannerProps) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
