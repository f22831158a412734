import { readFile } from "node:fs/promises";

import { expect, test, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { fillField, openPreview, pressButton } from "./support/preview";

const PIXELS_PER_MM = 96 / 25.4;

function decodePng(buffer: Buffer) {
  const { data, width, height } = PNG.sync.read(buffer);
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: "dontInvert",
  });
  if (!code) throw new Error("The image contains no readable QR code");
  return code.data;
}

async function openAnimalCode(page: Page) {
  await openPreview(page, "/?sample");
  await pressButton(page, /^Noodle/);
  await pressButton(page, "QR code");
}

/** Prints, and returns the label of the printed document in a page of its own. */
async function printLabel(page: Page) {
  await pressButton(page, "Print");
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  const printPage = await page.context().newPage();
  await printPage.emulateMedia({ media: "print" });
  await printPage.setContent(html ?? "");
  await printPage.evaluate(() => document.fonts.ready);
  return printPage.locator(".label");
}

async function scanCode(page: Page, text: string) {
  await page.goto("/");
  await pressButton(page, "Scan a code");
  await page.getByText("Point the camera at a label").waitFor();
  await page.evaluate((codeText) => window.preview.scanCode(codeText), text);
}

const IMAGE_SOURCES = {
  "rendered code": (page: Page) => page.getByRole("img", { name: /^QR code of/ }).screenshot(),
  "printed label": async (page: Page) => (await printLabel(page)).screenshot(),
  "shared image": async (page: Page) => {
    const download = page.waitForEvent("download");
    await pressButton(page, "Share image");
    return readFile(await (await download).path());
  },
};

test.use({ colorScheme: "dark", deviceScaleFactor: 2 });

for (const [sourceName, captureImage] of Object.entries(IMAGE_SOURCES)) {
  test(`opens the animal from its ${sourceName}`, async ({ page }) => {
    await openAnimalCode(page);
    const text = decodePng(await captureImage(page));

    await scanCode(page, text);

    await expect(page.getByRole("heading", { name: "Noodle" })).toBeVisible();
  });
}

test("fits a name of 60 characters on a label of 80 × 40 mm", async ({ page }) => {
  await openPreview(page, "/terrarium/new?sample");
  await fillField(page, "Name", "W".repeat(60));
  await fillField(page, "Width", "120");
  await pressButton(page, "Save");
  await pressButton(page, "QR code");

  const box = await (await printLabel(page)).boundingBox();

  expect(box).toMatchObject({
    width: expect.closeTo(80 * PIXELS_PER_MM, 0),
    height: expect.closeTo(40 * PIXELS_PER_MM, 0),
  });
});
