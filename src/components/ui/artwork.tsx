import { LinearGradient } from "expo-linear-gradient";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect, SvgXml } from "react-native-svg";

import { getSilhouetteSvg } from "@/constants/silhouettes";
import type { ArtworkColors } from "@/constants/theme";
import type { SpeciesGroup } from "@/domain/species";

import { Icon } from "./icon";

/** Below this silhouette size the scales are too small to see. */
const MIN_PATTERN_SIZE = 48;
const SCALE_PATH = "M0 0a11 11 0 0 0 22 0M-11 11a11 11 0 0 0 22 0a11 11 0 0 0 22 0";

type ArtworkProps = {
  colors: ArtworkColors;
  groups: readonly SpeciesGroup[];
  silhouetteSize: number;
  /** Moves the silhouettes down, below any controls that lie over the artwork. */
  topInset?: number;
};

function ScalePattern({ color }: { color: string }) {
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={22} height={22} patternUnits="userSpaceOnUse">
          <Path d={SCALE_PATH} fill="none" stroke={color} strokeOpacity={0.13} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

/** The placeholder for a photo. Fills its parent. */
export function Artwork({ colors, groups, silhouetteSize, topInset = 0 }: ArtworkProps) {
  return (
    <View aria-hidden className="absolute inset-0">
      <LinearGradient
        colors={[colors.from, colors.to]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {silhouetteSize >= MIN_PATTERN_SIZE && <ScalePattern color={colors.silhouette} />}
      <View
        className="flex-1 flex-row items-center justify-center gap-3"
        style={{ paddingTop: topInset }}
      >
        {groups.length === 0 && (
          <Icon name="terrarium" size={silhouetteSize * 0.75} color={colors.silhouette} />
        )}
        {groups.map((group, index) => (
          <SvgXml
            key={index}
            xml={getSilhouetteSvg(group)}
            width={silhouetteSize}
            height={silhouetteSize}
            color={colors.silhouette}
          />
        ))}
      </View>
    </View>
  );
}
