import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";

import { expoFiles } from "../expo-files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  FileMode: { ReadOnly: "r" },
  Paths: { cache: "file:///cache/" },
}));

const MEGABYTE = 1024 * 1024;

function mockPickedFile(bytes: Uint8Array, size = bytes.length) {
  let offset = 0;
  const handle = {
    readBytes: jest.fn(async (length) => bytes.subarray(offset, (offset += length))),
    close: jest.fn(),
  };
  const file = { size, open: jest.fn(() => handle), delete: jest.fn() };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///cache/a.txt" }] });
  File.mockImplementation(() => file);
  return { file, handle };
}

function mockTemporaryFile(directoryExists: boolean) {
  const directory = { exists: directoryExists, create: jest.fn(), delete: jest.fn() };
  const file = { uri: "file:///cache/backup/a.json", create: jest.fn(), write: jest.fn() };
  Directory.mockImplementation(() => directory);
  File.mockImplementation(() => file);
  return { directory, file };
}

beforeEach(() => jest.resetAllMocks());

describe("pickFile", () => {
  it("offers files of every type and reports the size without reading", async () => {
    const { file } = mockPickedFile(new Uint8Array(12));

    const pickedFile = await expoFiles.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
    expect(File).toHaveBeenCalledWith("file:///cache/a.txt");
    expect(pickedFile.byteCount).toBe(12);
    expect(file.open).not.toHaveBeenCalled();
  });

  it("resolves with undefined after a cancellation", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFiles.pickFile()).toBeUndefined();
  });

  it("reads in chunks through a read-only handle and closes it", async () => {
    const content = Buffer.alloc(9 * MEGABYTE, "mossback!");
    const { file, handle } = mockPickedFile(content);

    const bytes = await (await expoFiles.pickFile()).readBytes();

    expect(content.equals(bytes)).toBe(true);
    expect(file.open).toHaveBeenCalledWith("r");
    expect(handle.readBytes.mock.calls).toEqual([[4 * MEGABYTE], [4 * MEGABYTE], [MEGABYTE]]);
    expect(handle.close).toHaveBeenCalledTimes(1);
  });

  it("rejects and closes the handle when the file ends early", async () => {
    const { handle } = mockPickedFile(new Uint8Array(5), 12);

    await expect((await expoFiles.pickFile()).readBytes()).rejects.toThrow("ended at offset 5");

    expect(handle.close).toHaveBeenCalledTimes(1);
  });

  it("deletes the picker's copy", async () => {
    const { file } = mockPickedFile(new Uint8Array(1));

    (await expoFiles.pickFile()).removeCopy();

    expect(file.delete).toHaveBeenCalledTimes(1);
  });
});

describe("createTemporaryFile", () => {
  it("creates the file in the cache directory and appends to it", async () => {
    const { directory, file } = mockTemporaryFile(false);

    const temporaryFile = await expoFiles.createTemporaryFile("a.json");
    await temporaryFile.append("{");

    expect(Directory).toHaveBeenCalledWith("file:///cache/", "backup");
    expect(directory.create).toHaveBeenCalledTimes(1);
    expect(File).toHaveBeenCalledWith(directory, "a.json");
    expect(file.create).toHaveBeenCalledTimes(1);
    expect(file.write).toHaveBeenCalledWith("{", { append: true });
    expect(temporaryFile.uri).toBe(file.uri);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("deletes the previous directory only if it exists (%s)", async (exists, callCount) => {
    const { directory } = mockTemporaryFile(exists);

    await expoFiles.createTemporaryFile("a.json");

    expect(directory.delete).toHaveBeenCalledTimes(callCount);
  });
});
