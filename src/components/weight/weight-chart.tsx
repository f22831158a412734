import { useRef, useState } from "react";
import { View, type GestureResponderEvent } from "react-native";

import type { WeightEvent } from "@/domain/event";
import { findNearestPoint } from "@/domain/weight-chart";
import { useChartLayout } from "@/hooks/weight/use-chart-layout";

import { WeightPlot } from "./weight-plot";

const SELECTION_RADIUS = 7;
/** A touch that moves less than this is a tap. */
const DRAG_THRESHOLD = 8;

type WeightChartProps = {
  /** Oldest first. */
  weights: readonly WeightEvent[];
  selectedWeight: WeightEvent;
  summary: string | undefined;
  onSelect(weight: WeightEvent): void;
};

/** A tap or a horizontal drag selects a point. A vertical drag is left to the scroll view. */
export function WeightChart({ weights, selectedWeight, summary, onSelect }: WeightChartProps) {
  const [width, setWidth] = useState(0);
  const layout = useChartLayout(weights, width);
  const touchStartRef = useRef({ pageX: 0, pageY: 0 });
  const selectedPoint = layout.points.find(({ weight }) => weight === selectedWeight);

  function startTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchStartRef.current = { pageX, pageY };
  }

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent, isRelease: boolean): void {
    const distanceX = Math.abs(nativeEvent.pageX - touchStartRef.current.pageX);
    const distanceY = Math.abs(nativeEvent.pageY - touchStartRef.current.pageY);
    const isTap = isRelease && distanceY < DRAG_THRESHOLD;
    if (isTap || distanceX > Math.max(DRAG_THRESHOLD, distanceY))
      onSelect(
        findNearestPoint(layout.points, nativeEvent.locationX, nativeEvent.locationY).weight,
      );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height: layout.height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startTouch}
      onResponderMove={(event) => selectTouchedPoint(event, false)}
      onResponderRelease={(event) => selectTouchedPoint(event, true)}
    >
      {width > 0 && (
        // Without pointer events, so that touch locations are relative to the parent.
        <View className="absolute inset-0" style={{ pointerEvents: "none" }}>
          <WeightPlot layout={layout} />
          {selectedPoint && (
            <View
              className="absolute rounded-full bg-chart"
              style={{
                left: selectedPoint.x - SELECTION_RADIUS,
                top: selectedPoint.y - SELECTION_RADIUS,
                width: SELECTION_RADIUS * 2,
                height: SELECTION_RADIUS * 2,
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}
