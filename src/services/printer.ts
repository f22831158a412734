/** Sizes are in points. */
export type PrintDocument = { html: string; pageWidth: number; pageHeight: number; margin: number };

export type FontDataUris = { title: string; mono: string };

export interface Printer {
  /** Opens the print dialog. A cancellation is not an error. */
  print(document: PrintDocument): Promise<void>;
  /** Writes `document` to a PDF file named `fileName` and returns its URI. */
  createPdf(document: PrintDocument, fileName: string): Promise<string>;
  /** The print engine loads fonts only from data URIs. */
  loadFontDataUris(): Promise<FontDataUris>;
}
