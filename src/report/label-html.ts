import { toString as renderQrCode } from "qrcode";

import { createRecordLink, type RecordReference } from "@/domain/record-link";
import { t } from "@/i18n";
import type { FontDataUris } from "@/services/printer";

import { createFontFaceCss, escapeHtml } from "./html";

/** In points. */
export const LABEL_PAGE_MARGIN = 36;
/** A longer name is set smaller, so that 60 characters fit the label. */
const MAX_SHORT_NAME_LENGTH = 20;

/** `caption` is the species or the dimensions. */
export type RecordLabel = RecordReference & { name: string; caption: string | undefined };

// Black only, for thermal and laser printers. The SVG includes a quiet zone of 4 modules.
const LABEL_CSS = `
@page { margin: ${LABEL_PAGE_MARGIN}pt; }
body { margin: 0; color: #000; background: #fff; font: 8pt -apple-system, Roboto, sans-serif; }
.label { display: flex; align-items: center; box-sizing: border-box; width: 80mm; min-height: 40mm;
  padding: 1mm 3mm 1mm 1mm; border: 0.2mm dashed #000; border-radius: 3mm; }
.label svg { flex: none; width: 37mm; height: 37mm; }
.text { min-width: 0; overflow-wrap: anywhere; }
h1 { margin: 0; font: 700 15pt/1.15 "Solway", serif; }
h1.long { font-size: 9.5pt; }
.caption { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2;
  overflow: hidden; margin: 1.5mm 0 0; }
.brand { margin: 2mm 0 0; font: 700 6pt "Space Mono", monospace; letter-spacing: 0.8pt;
  text-transform: uppercase; }`;

/** Returns a page with one label of 80 × 40 mm to cut out. */
export async function createLabelHtml(label: RecordLabel, fonts: FontDataUris): Promise<string> {
  const codeSvg = await renderQrCode(createRecordLink(label), { type: "svg", margin: 4 });
  const name = escapeHtml(label.name);
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${name}</title>
<style>${createFontFaceCss(fonts)}${LABEL_CSS}</style>
</head>
<body>
<div class="label">
${codeSvg}
<div class="text">
<h1 class="${label.name.length > MAX_SHORT_NAME_LENGTH ? "long" : ""}">${name}</h1>
${label.caption ? `<p class="caption">${escapeHtml(label.caption)}</p>` : ""}
<p class="brand">${t("common.appName")}</p>
</div>
</div>
<p>${t("labels.qr.cutHint")}</p>
</body>
</html>`;
}
