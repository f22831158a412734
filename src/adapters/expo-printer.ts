import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

import type { PrintDocument, Printer } from "@/services/printer";

/** iOS rejects with this code when the print dialog is cancelled. */
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";

/** Only iOS reads `margins`. Android reads the `@page` rule in `html`. */
function toPrintOptions({ html, pageWidth, pageHeight, margin }: PrintDocument) {
  return {
    html,
    width: pageWidth,
    height: pageHeight,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android's web view otherwise applies the phone's font scale to the page.
    textZoom: 100,
  };
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === PRINT_CANCELLED_CODE;
}

async function loadFontDataUri(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Font asset ${name} has no localUri`);
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}

export const expoPrinter: Printer = {
  async print(document) {
    try {
      await printAsync(toPrintOptions(document));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },

  async createPdf(document, fileName) {
    const { uri } = await printToFileAsync(toPrintOptions(document));
    const destination = new File(Paths.cache, fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },

  async loadFontDataUris() {
    const [title, mono] = await Promise.all([
      loadFontDataUri(require("../../assets/fonts/Solway-Bold.ttf")),
      loadFontDataUri(require("../../assets/fonts/SpaceMono-Bold.ttf")),
    ]);
    return { title, mono };
  },
};
