import { Asset } from "expo-asset";

import { FONT_FAMILIES } from "@/constants/theme";
import type { Printer } from "@/services/printer";
import type { Sharing } from "@/services/sharing";

import { temporaryFiles } from "./browser-files";

const PRINT_FRAME_ID = "print-frame";
const CAPTURE_PIXEL_RATIO = 3;

/** A browser cannot write a PDF, so sharing one opens the print dialog, which can save it. */
const pdfHtmlByUri = new Map<string, string>();

async function loadDataUri(assetModule: number): Promise<string> {
  const blob = await (await fetch(Asset.fromModule(assetModule).uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function loadFontDataUris() {
  return {
    title: await loadDataUri(require("../../assets/fonts/Solway-Bold.ttf")),
    mono: await loadDataUri(require("../../assets/fonts/SpaceMono-Bold.ttf")),
  };
}

/** The frame stays in the page until the next print, so that end-to-end tests can read it. */
async function printHtml(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = PRINT_FRAME_ID;
  frame.inert = true;
  frame.srcdoc = html;
  frame.style.cssText = "position: fixed; top: 0; left: -1000px; width: 800px; height: 1100px";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}

function downloadFile(fileName: string): void {
  const parts = temporaryFiles.get(fileName);
  if (!parts) throw new RangeError(`No temporary file has fileName ${fileName}`);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts));
  link.download = fileName;
  link.click();
}

/** Draws `element` through an SVG image, which needs the page's styles and fonts inline. */
async function renderPng(element: HTMLElement): Promise<Blob> {
  const { offsetWidth: width, offsetHeight: height } = element;
  const fonts = await loadFontDataUris();
  const style = document.createElement("style");
  style.textContent = [
    ...[...document.styleSheets].flatMap((sheet) =>
      [...sheet.cssRules].map((rule) => rule.cssText),
    ),
    `@font-face { font-family: "${FONT_FAMILIES.title}"; src: url("${fonts.title}"); }`,
    `@font-face { font-family: "${FONT_FAMILIES.mono}"; src: url("${fonts.mono}"); }`,
  ].join("\n");
  const container = document.createElement("div");
  container.append(style, element.cloneNode(true));

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(container)}</foreignObject></svg>`,
  )}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width * CAPTURE_PIXEL_RATIO, height * CAPTURE_PIXEL_RATIO);
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/png" });
}

export const browserPrinter: Printer = {
  print: ({ html }) => printHtml(html),
  async createPdf({ html }, fileName) {
    pdfHtmlByUri.set(fileName, html);
    return fileName;
  },
  loadFontDataUris,
};

export const browserSharing: Sharing = {
  async shareFile(uri) {
    const html = pdfHtmlByUri.get(uri);
    if (html) await printHtml(html);
    else downloadFile(uri);
  },
  async captureView(viewRef, fileName) {
    // In react-native-web, the ref of a view is its element.
    temporaryFiles.set(fileName, [await renderPng(viewRef.current as unknown as HTMLElement)]);
    return fileName;
  },
};
