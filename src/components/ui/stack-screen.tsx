import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "@/hooks/navigation";
import { t } from "@/i18n";

import { IconButton } from "./icon-button";
import { Text } from "./text";

type StackScreenProps = {
  title?: string;
  footer?: ReactNode;
  children: ReactNode;
};

/** A pushed screen with a Back button. `footer` stays below the scrolling content. */
export function StackScreen({ title, footer, children }: StackScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center gap-3 px-4 py-3">
        <IconButton icon="back" label={t("common.back")} onPress={goBack} />
        <View className="flex-1">
          {title ? (
            <Text role="heading" variant="title" numberOfLines={1}>
              {title}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
      {footer && <View className="gap-3 px-4 py-3">{footer}</View>}
    </View>
  );
}
