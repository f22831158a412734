import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { expoPhotoStorage } from "../expo-photo-storage";

const BASE64 = "cGhvdG8=";
const mockSaveAsync = jest.fn(async () => ({ uri: (await writeFile(Paths.cache, "out.jpg")).uri }));

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: jest.fn(() => ({
      renderAsync: async () => ({ saveAsync: mockSaveAsync, release() {} }),
      release() {},
    })),
  },
}));

async function writeFile(directory: Directory, name: string) {
  const file = new File(directory, name);
  await file.write(BASE64, { encoding: "base64" });
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  const directory = new Directory(Paths.document, "photos");
  if (directory.exists) directory.delete();
});

describe("importImage", () => {
  it("bounds both edges to 1280 px and encodes a JPEG", async () => {
    await expoPhotoStorage.importImage("file:///picked.heic");

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///picked.heic", {
      maxWidth: 1280,
      maxHeight: 1280,
    });
    expect(mockSaveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
  });

  it("stores the JPEG under a path relative to the document directory", async () => {
    const photoUri = await expoPhotoStorage.importImage("file:///picked.heic");

    expect(photoUri).toMatch(/^photos\/[0-9a-f-]{36}\.jpg$/);
    expect(await new File(expoPhotoStorage.resolveUri(photoUri)).base64()).toBe(BASE64);
  });

  it("leaves no file in the cache directory", async () => {
    await expoPhotoStorage.importImage((await writeFile(Paths.cache, "picked.jpg")).uri);

    expect(Paths.cache.list()).toEqual([]);
  });

  it("keeps a source outside the cache directory", async () => {
    const source = await writeFile(Paths.document, "original.jpg");

    await expoPhotoStorage.importImage(source.uri);

    expect(source.exists).toBe(true);
  });
});

describe("writeBase64", () => {
  it("stores the decoded bytes", async () => {
    const photoUri = await expoPhotoStorage.writeBase64(BASE64);

    expect(await expoPhotoStorage.readBase64(photoUri)).toBe(BASE64);
    expect(await expoPhotoStorage.getByteCount(photoUri)).toBe(5);
  });

  it("deletes a partial file and rejects when the write fails", async () => {
    jest.spyOn(File.prototype, "write").mockImplementation(async function (this: File) {
      this.create();
      throw new Error("Disk full");
    });

    await expect(expoPhotoStorage.writeBase64(BASE64)).rejects.toThrow("Disk full");
    expect(await expoPhotoStorage.listPhotoUris()).toEqual([]);
  });
});

it("lists only the files that exist at the time of the call", async () => {
  const firstUri = await expoPhotoStorage.writeBase64(BASE64);

  const listing = expoPhotoStorage.listPhotoUris();
  await expoPhotoStorage.writeBase64(BASE64);

  expect(await listing).toEqual([firstUri]);
});

it("lists nothing before the first photo", async () => {
  expect(await expoPhotoStorage.listPhotoUris()).toEqual([]);
});

it.each(["readBase64", "getByteCount", "remove"] as const)(
  "resolves %s with undefined for a removed file",
  async (method) => {
    const photoUri = await expoPhotoStorage.writeBase64(BASE64);
    await expoPhotoStorage.remove(photoUri);

    await expect(expoPhotoStorage[method](photoUri)).resolves.toBeUndefined();
  },
);
