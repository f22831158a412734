import { palette } from "@/constants/theme";
import { filterEventsByType, getEventDate, type WeightEvent } from "@/domain/event";
import { calculateChartLayout } from "@/domain/weight-chart";
import { t } from "@/i18n";
import {
  createChartLabelFormat,
  describeWeightChart,
  describeWeightTrend,
} from "@/i18n/describe-weight";

import type { HistoryInput } from "./history-input";
import { escapeHtml } from "./html";

const CHART_SIZE = { width: 680, height: 190, fontSize: 10 };
const colors = palette.light;

function renderChart(weights: readonly WeightEvent[], { formatter, weightUnit }: HistoryInput) {
  const layout = calculateChartLayout(
    weights,
    CHART_SIZE,
    createChartLabelFormat(weightUnit, formatter),
  );
  const renderLabels = (labels: typeof layout.dateLabels) =>
    labels.map(({ x, y, text }) => `<text x="${x}" y="${y}">${escapeHtml(text)}</text>`).join("");
  const markers = layout.markers.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="3"/>`).join("");
  const summary = describeWeightChart(weights, weightUnit, formatter) ?? "";
  return `
<svg role="img" aria-label="${escapeHtml(summary)}" viewBox="0 0 ${layout.width} ${layout.height}">
  <path d="${layout.gridPath}" stroke="${colors.border}"/>
  <path d="${layout.areaPath}" fill="${colors.chart}" fill-opacity="0.1"/>
  <g stroke="${colors.chart}" stroke-width="2" stroke-linejoin="round">
    <path d="${layout.linePath}" fill="none"/>
    <g fill="${colors.panel}">${markers}</g>
  </g>
  <g font-size="${layout.fontSize}" fill="${colors.secondary}">
    <g text-anchor="end">${renderLabels(layout.weightLabels)}</g>
    <g text-anchor="middle">${renderLabels(layout.dateLabels)}</g>
  </g>
</svg>`;
}

/** Returns a chart for two or more weights, the value for one, and "" for none. */
export function renderWeightSection(input: HistoryInput): string {
  const { formatter, weightUnit } = input;
  const weights = filterEventsByType(input.events, "weight");
  const [first] = weights;
  const last = weights.at(-1);
  if (!first || !last) return "";

  const { title, caption, content } =
    first === last
      ? {
          title: t("common.eventType.weight"),
          caption: "",
          content: `<p><span class="data single-weight">${escapeHtml(formatter.formatWeight(last.grams, weightUnit))}</span> <span class="secondary">${escapeHtml(formatter.formatFullDate(getEventDate(last)))}</span></p>`,
        }
      : {
          title: t("report.document.chart", { unit: weightUnit }),
          caption: describeWeightTrend(first, last, weightUnit, formatter),
          content: renderChart(weights, input),
        };
  return `
<section class="weight">
  <div class="heading"><h2>${title}</h2><span class="secondary">${escapeHtml(caption)}</span></div>
  ${content}
</section>`;
}
