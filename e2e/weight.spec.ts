import { expect, test } from "@playwright/test";

import { SAMPLE_ANIMALS } from "../dev/sample/sample-records";
import { fillField, openPreview, pressButton } from "./support/preview";

test.beforeEach(async ({ page }) => {
  await openPreview(page, `/animal/${SAMPLE_ANIMALS.juno.id}?sample`);
  await page.getByRole("radio", { name: "Weight" }).click();
});

test("a weight typed with a comma becomes the last point of the chart", async ({ page }) => {
  await pressButton(page, "Log weight");
  await fillField(page, "Weight", "1900,5");
  await expect(page.getByText("+60.5 g")).toBeVisible();
  await pressButton(page, "Save");

  const chart = page.getByRole("img", { name: /to 1,900\.5 g on 10 Jan 2027$/ });
  await expect(chart.getByTestId("weight-marker")).toHaveCount(9);
});

test("a tap on the chart reads out the nearest point", async ({ page }) => {
  await page.getByRole("img", { name: /^Weight chart/ }).click({ position: { x: 50, y: 60 } });

  await expect(page.getByText("First entry")).toBeVisible();
});
