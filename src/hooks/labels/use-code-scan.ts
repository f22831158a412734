import { router } from "expo-router";
import { useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { findById, type Identified } from "@/domain/collection";
import { getRecordPath, parseRecordLink } from "@/domain/record-link";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

import { useAnimals, useTerrariums } from "../use-collection";

type ScanStatus = "ready" | "missing" | "foreign";

/** Opens the record of the first valid code in place of the screen, and reports any other code. */
export function useCodeScan() {
  const { device } = useServices();
  const animals = useAnimals();
  const terrariums = useTerrariums();
  const [status, setStatus] = useState<ScanStatus>("ready");
  const hasNavigatedRef = useRef(false);
  const lastTextRef = useRef<string>(undefined);

  function handleScan(text: string): void {
    // The scanner reports a code repeatedly while it is in view.
    if (hasNavigatedRef.current || text === lastTextRef.current) return;
    lastTextRef.current = text;
    device.playHapticTick();

    const reference = parseRecordLink(text);
    const records: readonly Identified[] = reference?.kind === "animal" ? animals : terrariums;
    if (reference && findById(records, reference.id)) {
      hasNavigatedRef.current = true;
      router.replace(getRecordPath(reference));
      return;
    }
    const nextStatus = reference ? "missing" : "foreign";
    setStatus(nextStatus);
    AccessibilityInfo.announceForAccessibility(t(`labels.scan.notice.${nextStatus}.title`));
  }

  return { status, handleScan };
}
