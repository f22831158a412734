import { expect, test, type Page } from "@playwright/test";

import { fillField, openPreview, openTab, pressButton } from "./support/preview";
import { assertPendingReminders } from "./support/reminders";

async function addCornSnake(page: Page, name: string, sex: string) {
  await pressButton(page, "Add animal");
  await fillField(page, "Name", name);
  await fillField(page, "Species", "Corn snake");
  await page.getByRole("radio", { name: sex, exact: true }).click();
  await pressButton(page, "Save");
  await pressButton(page, "Back");
}

// Wide enough for the preview panel, which delivers a reminder.
test.use({ viewport: { width: 1280, height: 900 } });

test("follows a season from the pairing to the hatchlings", async ({ page }) => {
  await openPreview(page);
  await pressButton(page, "Start empty");
  await addCornSnake(page, "Saffron", "Female");
  await addCornSnake(page, "Noodle", "Male");

  await test.step("pair and expect", async () => {
    await openTab(page, "Breeding");
    await pressButton(page, "Log mating or eggs");
    await page.getByRole("dialog").getByRole("button", { name: "Log mating" }).click();
    await pressButton(page, /^Saffron, Female/);
    await pressButton(page, "Partner, Not set");
    await pressButton(page, /^Noodle, Male/);
    await page.getByRole("checkbox", { name: "Typical: 38" }).click();
    await pressButton(page, "Save");

    await expect(page.getByLabel("Saffron, Paired with Noodle, 17 Feb, in 38 days")).toBeVisible();
    await assertPendingReminders(page, [
      { fireAt: "2027-02-14T17:00:00.000Z" },
      { fireAt: "2027-02-17T17:00:00.000Z" },
    ]);
  });

  await test.step("lay", async () => {
    await openPreview(page, "/breeding", "2027-02-16T09:00:00+01:00");
    await pressButton(page, "Log eggs, Saffron");
    await fillField(page, "Fertile", "3");
    await pressButton(page, "Increase Infertile");
    await fillField(page, "Days", "60");
    await pressButton(page, "Save");

    await expect(page.getByText("Day 0 of 60")).toBeVisible();
    await assertPendingReminders(page, [
      { fireAt: "2027-04-14T16:00:00.000Z" },
      { fireAt: "2027-04-17T16:00:00.000Z" },
    ]);
  });

  await test.step("open the reminder", async () => {
    await openPreview(page, "/", "2027-04-17T17:50:00+02:00");
    await pressButton(page, "Fire: Saffron's eggs are due to hatch today");
    await pressButton(page, "Tap: Saffron's eggs are due to hatch today");

    await expect(page.getByLabel(/^Hatch expected, .*17 Apr, today$/)).toBeVisible();
  });

  await test.step("hatch", async () => {
    await pressButton(page, /^Hatch expected/);
    await pressButton(page, "Record hatch");
    await pressButton(page, "Decrease Hatched");
    await page.getByRole("switch", { name: "Add hatchlings as animals" }).click();
    await pressButton(page, "Save");
    await pressButton(page, "Back");

    await expect(page.getByRole("button", { name: /^Saffron 2027 #\d/ })).toHaveCount(2);
    await openTab(page, "Breeding");
    await expect(page.getByText("2 of 3")).toBeVisible();
  });
});
