import { useId } from "react";
import Svg, { Circle, Defs, LinearGradient, Path, Stop, Text } from "react-native-svg";

import { FONT_FAMILIES } from "@/constants/theme";
import type { ChartLayout } from "@/domain/weight-chart";
import { useThemeColors } from "@/hooks/use-theme";

/** The part of the chart that a change of the selection does not redraw. */
export function WeightPlot({ layout }: { layout: ChartLayout }) {
  const colors = useThemeColors();
  const gradientId = useId();
  const labelProps = {
    fill: colors.secondary,
    fontFamily: FONT_FAMILIES.mono,
    fontSize: layout.fontSize,
  };
  return (
    <Svg width={layout.width} height={layout.height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.chart} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors.chart} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={layout.gridPath} stroke={colors.border} />
      <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={layout.linePath}
        fill="none"
        stroke={colors.chart}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {layout.markers.map(({ x, y, weight }) => (
        <Circle
          key={weight.id}
          testID="weight-marker"
          cx={x}
          cy={y}
          r={3.5}
          fill={colors.panel}
          stroke={colors.chart}
          strokeWidth={2}
        />
      ))}
      {layout.weightLabels.map(({ x, y, text }) => (
        <Text key={y} x={x} y={y} textAnchor="end" {...labelProps}>
          {text}
        </Text>
      ))}
      {layout.dateLabels.map(({ x, y, text }) => (
        <Text key={x} x={x} y={y} textAnchor="middle" {...labelProps}>
          {text}
        </Text>
      ))}
    </Svg>
  );
}
