import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useIsLargeText } from "@/hooks/use-theme";

import { AdaptiveRow } from "./adaptive-row";
import { Text, type TextProps } from "./text";

type ListRowProps = {
  title: string;
  titleVariant?: TextProps["variant"];
  titleTone?: TextProps["tone"];
  subtitle?: string;
  /** A date or a number, in the data face at the end of the row. */
  value?: string;
  valueCaption?: string;
  leading?: ReactNode;
  /** Decorative content after the value. */
  trailing?: ReactNode;
  /** Draws a divider above the row, as `RowPanel` expects. */
  hasDivider?: boolean;
  onPress?(): void;
};

/** A row that is one screen reader stop. */
export function ListRow({
  title,
  titleVariant = "bodyStrong",
  titleTone,
  subtitle,
  value,
  valueCaption,
  leading,
  trailing,
  hasDivider,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const className = `min-h-14 flex-row items-center gap-3 px-3.5 py-3 ${hasDivider ? "border-t border-border" : ""}`;
  const content = (
    <>
      {leading}
      <AdaptiveRow className="flex-1">
        <View className="shrink grow">
          <Text variant={titleVariant} tone={titleTone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <View className={isLargeText ? "" : "items-end"}>
            <Text variant="data">{value}</Text>
            {valueCaption ? (
              <Text variant="caption" tone="secondary">
                {valueCaption}
              </Text>
            ) : null}
          </View>
        ) : null}
      </AdaptiveRow>
      {trailing}
    </>
  );

  if (!onPress)
    return (
      <View accessible className={className}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value, valueCaption].filter(Boolean).join(", ")}
      onPress={() => void onPress()}
      className={`${className} active:bg-input`}
    >
      {content}
    </Pressable>
  );
}
