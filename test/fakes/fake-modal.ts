import { useEffect, useEffectEvent } from "react";
import type { ModalProps } from "react-native";

/** Calls `onDismiss` after closing, as iOS does. React Native's own mock never calls it. */
export function FakeModal({ visible, onDismiss, children }: ModalProps) {
  const handleDismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => (visible ? () => handleDismiss() : undefined), [visible]);
  return visible ? children : null;
}
