import { createEmitter } from "@test/fakes/emitter";
import { useEffect } from "react";
import { View } from "react-native";

import type { CodeScannerProps } from "@/services/views";

const scans = createEmitter<string>();

/** Delivers `text` to the open Scan screen. */
export const scanCode = scans.emit;

export function BrowserCodeScanner({ isTorchOn, onScan }: CodeScannerProps) {
  useEffect(() => scans.subscribe(onScan), [onScan]);
  return (
    <View
      className="absolute inset-0"
      style={{ backgroundColor: isTorchOn ? "#5A604C" : "#2B2F24" }}
    />
  );
}
