import { createFileName } from "../file-name";

it.each([
  ["Juno", "Juno.pdf"],
  ["Zoë-2 ジュノ", "Zoë-2 ジュノ.pdf"],
  ['Tom & "Jerry"', "Tom Jerry.pdf"],
  ["../rack/1.0: 50% het?", "rack 1 0 50 het.pdf"],
  ["🐍❤️", "Mossback.pdf"],
])("names the file of %j %j", (name, expectedFileName) => {
  expect(createFileName(name, "pdf")).toBe(expectedFileName);
});

it("stays below 255 bytes", () => {
  expect(Buffer.byteLength(createFileName("𠮷".repeat(200), "json"))).toBeLessThan(255);
});
