import type { FontDataUris } from "@/services/printer";

const HTML_ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Returns `text` encoded for element content or a quoted attribute value. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Declares the families "Solway" and "Space Mono", both at weight 700. */
export function createFontFaceCss({ title, mono }: FontDataUris): string {
  return `
@font-face { font-family: "Solway"; font-weight: 700; src: url("${title}"); }
@font-face { font-family: "Space Mono"; font-weight: 700; src: url("${mono}"); }`;
}
