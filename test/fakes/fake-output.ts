import type { PrintDocument, Printer } from "@/services/printer";
import type { SharedFileType, Sharing } from "@/services/sharing";

export function createFakePrinter() {
  const printedDocuments: PrintDocument[] = [];
  const pdfsByUri = new Map<string, PrintDocument>();
  const printer: Printer = {
    print: async (document) => void printedDocuments.push(document),
    async createPdf(document, fileName) {
      const uri = `file:///cache/${fileName}`;
      pdfsByUri.set(uri, document);
      return uri;
    },
    loadFontDataUris: async () => ({
      title: "data:font/ttf;base64,",
      mono: "data:font/ttf;base64,",
    }),
  };
  return { ...printer, printedDocuments, pdfsByUri };
}

export function createFakeSharing() {
  const sharedFiles: { uri: string; type: SharedFileType }[] = [];
  const sharing: Sharing = {
    shareFile: async (uri, type) => void sharedFiles.push({ uri, type }),
    captureView: async (_viewRef, fileName) => `file:///cache/${fileName}`,
  };
  return { ...sharing, sharedFiles };
}
