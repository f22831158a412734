import { View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";

type ResultRowProps = { icon: IconName; title: string; caption?: string; value?: string };

/** The tinted last row of a `RowPanel`: what the draft above it results in. */
export function ResultRow({ icon, title, caption, value }: ResultRowProps) {
  return (
    <View
      accessible
      aria-live="polite"
      className="min-h-14 flex-row items-center gap-3 bg-accent-tint px-3.5 py-3"
    >
      <Icon name={icon} size={24} tone="accent" />
      <AdaptiveRow className="flex-1">
        <View className="shrink grow">
          <Text variant="bodyStrong" tone="accent">
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" tone="accent">
              {caption}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="dataLarge" tone="accent" className="shrink-0">
            {value}
          </Text>
        ) : null}
      </AdaptiveRow>
    </View>
  );
}
