import { View } from "react-native";

import type { IconName } from "@/constants/icons";

import { AdaptiveRow } from "./adaptive-row";
import { Button, type ButtonProps } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES, type TintTone } from "./tints";

type BannerProps = {
  icon: IconName;
  tone: TintTone;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, "label" | "accessibilityLabel" | "onPress">;
};

export function Banner({ icon, tone, title, message, action }: BannerProps) {
  return (
    <View
      className={`min-h-14 flex-row items-center gap-3 rounded-panel py-2 pl-3.5 pr-2 ${TINT_CLASSES[tone]}`}
    >
      <Icon name={icon} tone={tone} />
      <AdaptiveRow className="flex-1">
        <View accessible className="shrink grow py-0.5">
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </View>
        {action && <Button {...action} variant="link" isCompact className="bg-panel" />}
      </AdaptiveRow>
    </View>
  );
}
