import { scaleLinear, scaleTime, type ScaleTime } from "d3-scale";
import { area, line } from "d3-shape";

import { toInstant, toLocalDate, type LocalDate } from "./dates";
import { getEventDate, type WeightEvent } from "./event";
import { MIN_GRAMS } from "./weight";

type DatePrecision = "day" | "month" | "year";

export type ChartLabelFormat = {
  formatGrams(grams: number): string;
  formatDate(date: LocalDate, precision: DatePrecision): string;
};

export type ChartSize = { width: number; height: number; fontSize: number };
export type ChartPoint = { x: number; y: number; weight: WeightEvent };
export type ChartLayout = ReturnType<typeof calculateChartLayout>;

type ChartLabel = { x: number; y: number; text: string };

const WEIGHT_TICK_COUNT = 4;
/** The axis spans at least this fraction of the weight, so that scale noise is not magnified. */
const MIN_RELATIVE_WEIGHT_SPAN = 0.04;
/** The advance of one Space Mono character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const DATE_LABEL_CHARACTER_COUNT = 7;
const MAX_DATE_TICK_COUNT = 6;
/** Leaves room for the marker of a point at the edge of the plot. */
const PLOT_INSET = 10;
const MIN_WIDTH_PER_MARKER = 10;

function getInstant(weight: WeightEvent): number {
  return Date.parse(weight.occurredAt);
}

function createWeightScale(weights: readonly WeightEvent[]) {
  const minGrams = weights.reduce((min, { grams }) => Math.min(min, grams), Infinity);
  const maxGrams = weights.reduce((max, { grams }) => Math.max(max, grams), 0);
  const minSpan = Math.max(maxGrams * MIN_RELATIVE_WEIGHT_SPAN, MIN_GRAMS * WEIGHT_TICK_COUNT);
  const padding = Math.max(0, minSpan - (maxGrams - minGrams)) / 2;
  return scaleLinear()
    .domain([Math.max(0, minGrams - padding), maxGrams + padding])
    .nice(WEIGHT_TICK_COUNT);
}

/** Returns ticks at the start of days, months or years, or else at the two `endpoints`. */
function createDateTicks(
  timeScale: ScaleTime<number, number>,
  endpoints: readonly WeightEvent[],
  tickCount: number,
) {
  const ticks = timeScale
    .ticks(tickCount)
    .map((instant) => ({ instant: instant.getTime(), date: toLocalDate(instant) }))
    .filter(({ instant, date }) => instant === toInstant(date).getTime());
  if (ticks.length < 2) {
    return endpoints.map((weight) => ({
      x: timeScale(getInstant(weight)),
      date: getEventDate(weight),
      precision: "day" as const,
    }));
  }
  const isMonthly = ticks.every(({ date }) => date.endsWith("-01"));
  return ticks.map(({ instant, date }) => {
    const monthlyPrecision: DatePrecision = date.endsWith("-01-01") ? "year" : "month";
    return {
      x: timeScale(instant),
      date,
      precision: isMonthly ? monthlyPrecision : "day",
    } as const;
  });
}

/** Moves the centered `labels` inside `width`, and drops each that overlaps or repeats the last. */
function fitLabels(labels: readonly ChartLabel[], width: number, characterWidth: number) {
  const fittedLabels: ChartLabel[] = [];
  let minX = 0;
  for (const label of labels) {
    const halfWidth = (label.text.length * characterWidth) / 2;
    const x = Math.min(Math.max(label.x, halfWidth), width - halfWidth);
    if (x - halfWidth < minX || label.text === fittedLabels.at(-1)?.text) continue;
    fittedLabels.push({ ...label, x });
    minX = x + halfWidth + characterWidth;
  }
  return fittedLabels;
}

/**
 * Returns the geometry that the screen and the PDF both draw. `weights` is oldest first. A weight
 * label ends at its `x`, a date label is centered on it, and `y` is the baseline of both.
 */
export function calculateChartLayout(
  weights: readonly WeightEvent[],
  { width, height, fontSize }: ChartSize,
  labelFormat: ChartLabelFormat,
) {
  const characterWidth = fontSize * CHARACTER_WIDTH_RATIO;
  const bottom = height - fontSize * 2;
  const weightScale = createWeightScale(weights).range([bottom, Math.max(PLOT_INSET, fontSize)]);
  const weightTicks = weightScale
    .ticks(WEIGHT_TICK_COUNT)
    .map((grams) => ({ y: weightScale(grams), text: labelFormat.formatGrams(grams) }));
  const labelWidth = Math.max(...weightTicks.map(({ text }) => text.length)) * characterWidth;
  const left = labelWidth + PLOT_INSET;

  const endpoints = [...weights.slice(0, 1), ...weights.slice(-1)];
  const timeScale = scaleTime()
    .domain(endpoints.map(getInstant))
    .range([left + PLOT_INSET, width - PLOT_INSET]);
  const dateTickCount = Math.min(
    MAX_DATE_TICK_COUNT,
    Math.round((width - left) / (characterWidth * DATE_LABEL_CHARACTER_COUNT)),
  );
  const dateLabels = createDateTicks(timeScale, endpoints, dateTickCount).map(
    ({ x, date, precision }) => ({
      x,
      y: height - fontSize * 0.4,
      text: labelFormat.formatDate(date, precision),
    }),
  );

  const points: ChartPoint[] = weights.map((weight) => ({
    x: timeScale(getInstant(weight)),
    y: weightScale(weight.grams),
    weight,
  }));
  const coordinates = points.map(({ x, y }): [number, number] => [x, y]);

  return {
    width,
    height,
    fontSize,
    points,
    /** Empty when the points are too dense to mark one by one. */
    markers: points.length * MIN_WIDTH_PER_MARKER <= width - left ? points : [],
    linePath: line().digits(1)(coordinates) ?? "",
    areaPath: area().y0(bottom).digits(1)(coordinates) ?? "",
    gridPath: weightTicks.map(({ y }) => `M${left},${y}H${width}`).join(""),
    weightLabels: weightTicks.map(({ y, text }) => ({
      x: labelWidth,
      y: y + fontSize * 0.35,
      text,
    })),
    dateLabels: fitLabels(dateLabels, width, characterWidth),
  };
}

/** Returns the point nearest to `x`; among points at the same `x`, the one nearest to `y`. */
export function findNearestPoint(points: readonly ChartPoint[], x: number, y: number) {
  return points.reduce((nearest, point) => {
    const difference =
      Math.round(Math.abs(point.x - x)) - Math.round(Math.abs(nearest.x - x)) ||
      Math.abs(point.y - y) - Math.abs(nearest.y - y);
    return difference <= 0 ? point : nearest;
  });
}
