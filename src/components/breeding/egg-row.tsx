import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { EVENT_COLORS } from "@/constants/theme";
import type { EggsEvent } from "@/domain/event";
import { useThemeColors } from "@/hooks/use-theme";
import { describeEggCounts } from "@/i18n/describe-breeding";

/** A larger clutch is drawn as one egg of each kind. */
const MAX_DRAWN_EGG_COUNT = 30;
const EGG_PATH = "M7 1C3.7 1 1 6.4 1 10.6a6 6.4 0 0 0 12 0C13 6.4 10.3 1 7 1Z";

function Egg({ isFertile }: { isFertile: boolean }) {
  const colors = useThemeColors();
  return (
    <Svg width={14} height={18}>
      <Path
        d={EGG_PATH}
        fill={isFertile ? EVENT_COLORS.eggs : "none"}
        stroke={isFertile ? colors.warning : colors.secondary}
        strokeOpacity={isFertile ? 0.55 : 1}
        strokeDasharray={isFertile ? undefined : "3 2"}
      />
    </Svg>
  );
}

/** Fertile eggs are filled, and infertile ones are dashed outlines. */
export function EggRow({ clutch }: { clutch: EggsEvent }) {
  const maxCount = clutch.fertileCount + clutch.infertileCount > MAX_DRAWN_EGG_COUNT ? 1 : Infinity;
  const fertileCount = Math.min(clutch.fertileCount, maxCount);
  const eggCount = fertileCount + Math.min(clutch.infertileCount, maxCount);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View aria-hidden className="shrink flex-row flex-wrap gap-0.5">
        {Array.from({ length: eggCount }, (_, index) => (
          <Egg key={index} isFertile={index < fertileCount} />
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        {describeEggCounts(clutch)}
      </Text>
    </View>
  );
}
