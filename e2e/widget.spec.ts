import { expect, test } from "@playwright/test";

import { openPreview } from "./support/preview";

test.use({ viewport: { width: 1000, height: 900 } });

test("the snapshot holds the two soonest animals", async ({ page }) => {
  await openPreview(page, "/?sample");

  const { animals } = await page.evaluate(() => window.preview.getWidgetSnapshot());

  expect(animals.map(({ name }) => name)).toEqual(["Noodle", "Indigo"]);
});

test("the widget's link opens the overdue animal", async ({ page }) => {
  await openPreview(page, "/?sample");

  await page.getByRole("button", { name: "Noodle, Overdue since Fri" }).click();

  await expect(page).toHaveURL(/\/animal\//);
  await expect(page.getByRole("heading", { name: "Noodle" })).toBeVisible();
});
