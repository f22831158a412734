import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { PanelRow } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";

export function FieldError({ message }: { message: string | undefined }) {
  useEffect(() => {
    // Only Android implements `aria-live`.
    if (message && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5 pb-1">
      <Icon name="alert" size={18} tone="danger" />
      <Text variant="captionStrong" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export function FieldHint({ text }: { text: string | undefined }) {
  if (!text) return null;
  return (
    <Text variant="caption" tone="secondary" className="pb-1">
      {text}
    </Text>
  );
}

type FieldRowProps = {
  label: string;
  /** Stands at the end of the label's line, and wraps below it when there is no room. */
  input: ReactNode;
  error?: string;
  /** Suggestions or hints below the input. */
  children?: ReactNode;
};

export function FieldRow({ label, input, error, children }: FieldRowProps) {
  return (
    <PanelRow>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text className="shrink">{label}</Text>
        <View className="max-w-full flex-row flex-wrap items-center gap-1.5">{input}</View>
      </View>
      <FieldError message={error} />
      {children}
    </PanelRow>
  );
}
