import { EVENT_COLORS, palette } from "@/constants/theme";
import { EVENT_TYPES } from "@/domain/event";

/** In points. */
export const PAGE_MARGIN = 42;

const colors = palette.light;
const BODY_FONT = '-apple-system, Roboto, Inter, "Helvetica Neue", sans-serif';

/** Returns a CSS string literal. The escapes also keep `text` from closing the style element. */
function toCssString(text: string): string {
  const escaped = text.replace(/[^\w ]/gu, (symbol) => `\\${symbol.codePointAt(0)?.toString(16)} `);
  return `"${escaped}"`;
}

/** Rows are flex boxes, because WebKit ignores `break-inside` on a table row. */
export function createHistoryCss(footerText: string): string {
  return `
@page {
  margin: ${PAGE_MARGIN}pt;
  @bottom-left { content: ${toCssString(footerText)}; font: 9px ${BODY_FONT}; color: ${colors.secondary}; }
  @bottom-right { content: counter(page) " / " counter(pages); font: 9px ${BODY_FONT}; color: ${colors.secondary}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { text-rendering: geometricPrecision; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 12px/1.45 ${BODY_FONT}; color: ${colors.primary}; overflow-wrap: anywhere; }
h1, h2, .brand { font-family: Solway, serif; font-weight: 700; }
h1 { font-size: 32px; line-height: 1.15; }
h2 { font-size: 17px; }
.data, svg text { font-family: "Space Mono", monospace; font-weight: 700; font-variant-ligatures: none; }
.secondary { color: ${colors.secondary}; }
.label, dt, th { font-size: 9px; font-weight: 600; letter-spacing: 0.8px; text-transform: uppercase; color: ${colors.secondary}; }
.heading { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; margin-bottom: 8px; break-after: avoid; }
.brand { font-size: 15px; color: ${colors.accent}; }
header { display: flex; overflow: hidden; border: 1px solid ${colors.border}; border-radius: 16px; background: ${colors.background}; }
.portrait { position: relative; flex: none; width: 196px; min-height: 196px; }
.portrait img { position: absolute; width: 100%; height: 100%; object-fit: cover; }
.portrait svg { position: absolute; top: 0; left: 18%; width: 64%; height: 100%; }
.identity { flex: 1; min-width: 0; padding: 18px 22px; }
.species { font-size: 14px; }
dl { display: flex; flex-wrap: wrap; margin-top: 12px; border-top: 1px solid ${colors.border}; }
dl div { width: 33.3%; padding: 10px 10px 0 0; }
section { margin-top: 24px; }
.weight, tr, footer { break-inside: avoid; }
.weight svg { display: block; width: 100%; }
.single-weight { font-size: 22px; }
.types { display: flex; flex-wrap: wrap; gap: 6px; margin-bottom: 12px; list-style: none; break-after: avoid; }
.types li { padding: 3px 10px; border: 1px solid ${colors.border}; border-radius: 12px; font-size: 11px; }
.type::before { content: ""; display: inline-block; width: 8px; height: 8px; margin-right: 6px; border-radius: 4px; }
${EVENT_TYPES.map((type) => `.type-${type}::before { background: ${EVENT_COLORS[type]}; }`).join("\n")}
table, thead, tbody, th, td { display: block; text-align: left; }
tr { display: flex; align-items: baseline; padding: 6px 0; border-bottom: 1px solid ${colors.border}; }
thead { break-after: avoid; }
thead tr { border-bottom: 2px solid ${colors.accent}; }
tr > :nth-child(1) { flex: none; width: 168px; }
tr > :nth-child(2) { flex: none; width: 100px; }
tr > :nth-child(3) { flex: 1; min-width: 0; white-space: pre-wrap; }
td .data { display: inline-block; min-width: 94px; font-size: 11px; }
strong { font-weight: 600; }
.note { margin-top: 3px; padding-left: 8px; border-left: 2px solid ${colors.border}; color: ${colors.secondary}; }
footer { margin-top: 12px; font-size: 10px; break-before: avoid; }`;
}
