import { expect, test } from "@playwright/test";

import { addAnimal, openPreview, openTab, pressButton } from "./support/preview";
import { assertPendingReminders } from "./support/reminders";

const TODAY_ID = "feeding-2027-01-10T18:00";

// Wide enough for the preview panel, which stands in for the notification center.
test.use({ viewport: { width: 1100, height: 900 } });

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await pressButton(page, "Start empty");
  await addAnimal(page, "Juno");
  await assertPendingReminders(page, [{ id: TODAY_ID }]);
});

test("a reminder arrives at its minute, and Ate schedules the next one", async ({ page }) => {
  await page.clock.setSystemTime(new Date("2027-01-10T18:00:00+01:00"));

  await pressButton(page, "Ate: Time to feed Juno");

  await expect(page.getByText("Juno ate")).toBeVisible();
  await assertPendingReminders(page, [{ id: "feeding-2027-01-17T18:00" }]);
});

test("a tap on a reminder opens its animal", async ({ page }) => {
  await pressButton(page, "Fire: Time to feed Juno");
  await pressButton(page, "Tap: Time to feed Juno");

  await expect(page.getByRole("button", { name: "Log feeding" })).toBeVisible();
});

test("animals due together share a reminder that opens the Feeding tab", async ({ page }) => {
  await addAnimal(page, "Pip");

  await pressButton(page, "Fire: 2 animals are due");
  await pressButton(page, "Tap: 2 animals are due");

  await expect(page.getByRole("button", { name: "Mark the rest as eaten" })).toBeVisible();
});

test("Home and Settings say when reminders are off", async ({ page }) => {
  await page.evaluate(() => window.preview.setPermissionStatus("notifications", "denied"));
  await expect(page.getByText("Reminders are off")).toBeVisible();

  await openTab(page, "Settings");
  await expect(page.getByText("Off. No reminder can reach you.")).toBeVisible();
});

test("a time zone change keeps the reminder at local time", async ({ page, browser }) => {
  const storageState = await page.context().storageState({ indexedDB: true });
  const context = await browser.newContext({ storageState, timezoneId: "America/New_York" });
  const newYorkPage = await context.newPage();

  await openPreview(newYorkPage);
  await newYorkPage.evaluate(() => window.preview.setPermissionStatus("notifications", "granted"));

  await assertPendingReminders(newYorkPage, [{ id: TODAY_ID, fireAt: "2027-01-10T23:00:00.000Z" }]);
  await context.close();
});
