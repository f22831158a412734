import { t } from "@/i18n";
import { joinDetails } from "@/i18n/join-text";
import type { PrintDocument } from "@/services/printer";

import { renderWeightSection } from "./history-chart";
import { createHistoryCss, PAGE_MARGIN } from "./history-css";
import { renderHeader } from "./history-header";
import type { HistoryInput } from "./history-input";
import { renderEventSection } from "./history-table";
import { createFontFaceCss, escapeHtml } from "./html";
import { getPageSize } from "./page-size";

/** Returns the printable history of one animal. Pure: it reads no service and no clock. */
export function createHistoryDocument(input: HistoryInput): PrintDocument {
  const title = joinDetails(input.animal.name, t("report.document.title"));
  const footer = t("report.document.createdOn", {
    date: input.formatter.formatFullDate(input.today),
  });
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${createFontFaceCss(input.fontDataUris)}${createHistoryCss(title)}</style>
</head>
<body>
${renderHeader(input)}
${renderWeightSection(input)}
${renderEventSection(input)}
<footer class="secondary">${escapeHtml(footer)}</footer>
</body>
</html>`;
  return { html, ...getPageSize(input.regionCode), margin: PAGE_MARGIN };
}
