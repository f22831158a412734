import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { EVENT_COLORS, EVENT_GLYPH_COLOR } from "@/constants/theme";
import type { EventType } from "@/domain/event";

import { Icon } from "./icon";

type EventBadgeProps = { type: EventType; size?: number; icon?: IconName };

export function EventBadge({ type, size = 36, icon = type }: EventBadgeProps) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: EVENT_COLORS[type] }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={EVENT_GLYPH_COLOR} />
    </View>
  );
}
