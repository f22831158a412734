import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/i18n";

import { IconButton } from "./icon-button";
import { Text } from "./text";

export type SheetHeaderProps = { title: string; subtitle?: string; leading?: ReactNode };

export function SheetHeader({
  title,
  subtitle,
  leading,
  onClose,
}: SheetHeaderProps & { onClose(): void }) {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-5">
      {leading}
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
    </View>
  );
}
