import { View } from "react-native";

import type { IconName } from "@/constants/icons";

import { Icon } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES, type TintTone } from "./tints";

export type BadgeProps = { label: string; tone?: TintTone; icon?: IconName };

/** Sizes to its content inside a `flex-row` parent. */
export function Badge({ label, tone = "secondary", icon }: BadgeProps) {
  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-field px-2 py-1 ${TINT_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="badge" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
