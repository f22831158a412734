import { expect, test, type Page } from "@playwright/test";
import { PNG } from "pngjs";

import { fillField, openPreview, pressButton } from "./support/preview";

function createPng(width: number, height: number) {
  const image = new PNG({ width, height });
  image.data.fill(Buffer.from([78, 112, 70, 255]));
  return PNG.sync.write(image);
}

async function addPhoto(page: Page, buffer: Buffer) {
  await pressButton(page, "Add photo");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Library");
  await (await fileChooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer });
}

const SIZE_CASES = [
  { source: [2000, 1000], expected: [1280, 640] },
  { source: [300, 400], expected: [300, 400] },
] as const;

for (const { source, expected } of SIZE_CASES) {
  test(`stores a photo of ${source.join(" × ")} px at ${expected.join(" × ")} px`, async ({
    page,
  }) => {
    await openPreview(page, "/terrariums?sample");
    await pressButton(page, "Add terrarium");
    await fillField(page, "Name", "Paludarium");
    await addPhoto(page, createPng(source[0], source[1]));
    await page.getByRole("button", { name: "Change photo" }).waitFor();
    await pressButton(page, "Save");
    await page.getByRole("heading", { name: "Paludarium" }).waitFor();

    await page.reload();

    const photo = page.getByTestId("record-photo").locator("img").filter({ visible: true });
    await expect(photo).toHaveJSProperty("naturalWidth", expected[0]);
    await expect(photo).toHaveJSProperty("naturalHeight", expected[1]);
  });
}

test("reports a file that is not an image", async ({ page }) => {
  await openPreview(page, "/terrarium/new?sample");

  await addPhoto(page, Buffer.from("Not an image"));

  await expect(page.getByText("That photo could not be added")).toBeVisible();
});

test("refuses to delete an occupied terrarium", async ({ page }) => {
  await openPreview(page, "/terrariums?sample");
  await pressButton(page, /^Desert 90/);

  await pressButton(page, "Delete terrarium");

  await expect(page.getByText("Move or delete its animals first")).toBeVisible();
});
