import { expect, test } from "@playwright/test";

import { addAnimal, openPreview, openTab, pressButton } from "./support/preview";
import { assertPendingReminders } from "./support/reminders";

test("a new keeper adds three animals and logs a feeding night in two taps", async ({ page }) => {
  await openPreview(page);
  await pressButton(page, "Start empty");
  for (const name of ["Juno", "Atlas", "Noodle"]) await addAnimal(page, name);
  await assertPendingReminders(page, [{ fireAt: "2027-01-10T17:00:00.000Z" }]);

  await openTab(page, "Feeding");
  await pressButton(page, "Refused, Atlas");
  await pressButton(page, "Mark the rest as eaten");

  await expect(page.getByText("All done for today")).toBeVisible();
  await assertPendingReminders(page, [
    { fireAt: "2027-01-11T17:00:00.000Z" },
    { fireAt: "2027-01-17T17:00:00.000Z" },
  ]);
  await page.reload();
  await expect(page.getByText("Next is Atlas, tomorrow")).toBeVisible();
});

for (const name of ["Ate, Mango", "Refused, Mango"]) {
  test(`a double tap on "${name}" logs one feeding`, async ({ page }) => {
    await openPreview(page, "/feeding?sample");

    await page.getByRole("button", { name }).dblclick({ delay: 60 });

    await expect(page.getByRole("button", { name: "Undo, Mango" })).toBeEnabled();
    await expect(page.getByText("1 of 4")).toBeVisible();
  });
}

test("no row moves while feedings are logged", async ({ page }) => {
  await openPreview(page, "/feeding?sample");
  const lastHeading = page.getByRole("heading", { name: "Coming up" });
  await expect(lastHeading).toBeInViewport();
  const initialBox = await lastHeading.boundingBox();

  await pressButton(page, "Refused, Noodle");
  await pressButton(page, "Mark the rest as eaten");

  await expect(page.getByRole("button", { name: "Undo 3 marked as eaten" })).toBeEnabled();
  expect(await lastHeading.boundingBox()).toEqual(initialBox);
});
