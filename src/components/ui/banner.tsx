import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { useFontScale } from "@/hooks/use-theme";

import { Button, type ButtonProps } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES, type TintTone } from "./tints";

const MIN_TEXT_WIDTH = 136;

type BannerProps = {
  icon: IconName;
  tone: TintTone;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, "label" | "accessibilityLabel" | "isDisabled" | "onPress">;
};

export function Banner({ icon, tone, title, message, action }: BannerProps) {
  const fontScale = useFontScale();
  return (
    <View
      className={`min-h-14 flex-row items-center gap-3 rounded-panel py-2 pl-3.5 pr-2 ${TINT_CLASSES[tone]}`}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {/* The button wraps below the texts when it leaves them less than this basis. */}
        <View
          accessible
          className="shrink grow py-0.5"
          style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
        {action && <Button {...action} variant="link" isCompact className="bg-panel" />}
      </View>
    </View>
  );
}
