import type { WeightEvent } from "@/domain/event";
import { calculateChartLayout, type ChartLayout } from "@/domain/weight-chart";
import { createChartLabelFormat } from "@/i18n/describe-weight";

import { useSettings } from "../use-collection";
import { useFormatter } from "../use-runtime";
import { useFontScale } from "../use-theme";

const CHART_HEIGHT = 200;
const LABEL_FONT_SIZE = 11;
/** Larger labels leave no room for the plot. The readout above it scales in full. */
const MAX_LABEL_SCALE = 1.4;

export function useChartLayout(weights: readonly WeightEvent[], width: number): ChartLayout {
  const formatter = useFormatter();
  const { weightUnit } = useSettings();
  const fontSize = LABEL_FONT_SIZE * Math.min(useFontScale(), MAX_LABEL_SCALE);
  return calculateChartLayout(
    weights,
    { width, height: CHART_HEIGHT, fontSize },
    createChartLabelFormat(weightUnit, formatter),
  );
}
