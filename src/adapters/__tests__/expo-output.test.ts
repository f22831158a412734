import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

import { expoPrinter } from "../expo-printer";
import { expoSharing } from "../expo-sharing";

const mockFileCalls = [];

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("../../../assets/fonts/Solway-Bold.ttf", () => "solway");
jest.mock("../../../assets/fonts/SpaceMono-Bold.ttf", () => "space-mono");
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }),
  },
}));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function File(...segments) {
    const uri = segments.join("/");
    return {
      uri,
      base64: async () => `base64(${uri})`,
      create: (options) => mockFileCalls.push(["create", uri, options]),
      write: async (content, options) => mockFileCalls.push(["write", uri, content, options]),
      move: async (target, options) => mockFileCalls.push(["move", uri, target.uri, options]),
    };
  },
}));

const PRINT_DOCUMENT = { html: "<p>Juno</p>", pageWidth: 595, pageHeight: 842, margin: 42 };
const PRINT_OPTIONS = {
  html: "<p>Juno</p>",
  width: 595,
  height: 842,
  margins: { top: 42, right: 42, bottom: 42, left: 42 },
  textZoom: 100,
};

beforeEach(() => {
  jest.clearAllMocks();
  mockFileCalls.length = 0;
});

describe("expoPrinter", () => {
  it("prints with the page size and margins of the document", async () => {
    await expoPrinter.print(PRINT_DOCUMENT);

    expect(printAsync).toHaveBeenCalledWith(PRINT_OPTIONS);
  });

  it("resolves when the print dialog is cancelled", async () => {
    printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" }));

    await expect(expoPrinter.print(PRINT_DOCUMENT)).resolves.toBeUndefined();
  });

  it("rejects when the print job fails", async () => {
    const error = Object.assign(new Error(), { code: "ERR_PRINTING_JOB_FAILED" });
    printAsync.mockRejectedValueOnce(error);

    await expect(expoPrinter.print(PRINT_DOCUMENT)).rejects.toBe(error);
  });

  it("moves a PDF to fileName, replacing an earlier export", async () => {
    printToFileAsync.mockResolvedValueOnce({ uri: "file:///print/1.pdf" });

    const uri = await expoPrinter.createPdf(PRINT_DOCUMENT, "Juno.pdf");

    expect(printToFileAsync).toHaveBeenCalledWith(PRINT_OPTIONS);
    expect(uri).toBe("file:///cache/Juno.pdf");
    expect(mockFileCalls).toEqual([["move", "file:///print/1.pdf", uri, { overwrite: true }]]);
  });

  it("reads both fonts into data URIs", async () => {
    expect(await expoPrinter.loadFontDataUris()).toEqual({
      title: "data:font/ttf;base64,base64(file:///solway)",
      mono: "data:font/ttf;base64,base64(file:///space-mono)",
    });
  });
});

describe("expoSharing", () => {
  it.each([
    ["json", "application/json", "public.json"],
    ["pdf", "application/pdf", "com.adobe.pdf"],
    ["png", "image/png", "public.png"],
  ])("shares a %s file with its MIME type and UTI", async (type, mimeType, UTI) => {
    await expoSharing.shareFile("file:///cache/Juno", type);

    expect(shareAsync).toHaveBeenCalledWith("file:///cache/Juno", { mimeType, UTI });
  });

  it("writes a captured view to fileName as a PNG", async () => {
    const viewRef = { current: {} };
    captureRef.mockResolvedValueOnce("iVBOR");

    const uri = await expoSharing.captureView(viewRef, "Juno.png");

    expect(captureRef).toHaveBeenCalledWith(viewRef, { format: "png", result: "base64" });
    expect(uri).toBe("file:///cache/Juno.png");
    expect(mockFileCalls).toEqual([
      ["create", uri, { overwrite: true }],
      ["write", uri, "iVBOR", { encoding: "base64" }],
    ]);
  });
});
