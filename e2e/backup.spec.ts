import { expect, test } from "@playwright/test";

import { getPendingReminders, openPreview, openTab, pressButton } from "./support/preview";

test("a backup restores the collection and its reminders in a fresh profile", async ({
  page,
  browser,
}) => {
  await openPreview(page, "/settings?sample");
  const downloadPromise = page.waitForEvent("download");
  await pressButton(page, /^Export backup/);
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe("mossback-backup-2027-01-10.json");
  await expect(page.getByText("Last exported 10 Jan")).toBeVisible();
  const reminders = await getPendingReminders(page);
  expect(reminders).not.toHaveLength(0);

  const freshPage = await (await browser.newContext()).newPage();
  await openPreview(freshPage);
  const chooserPromise = freshPage.waitForEvent("filechooser");
  await pressButton(freshPage, "Import from file");
  await (await chooserPromise).setFiles(await download.path());
  await expect(freshPage.getByRole("heading", { name: "Import complete" })).toBeVisible();
  await pressButton(freshPage, "Done");

  await expect(freshPage.getByRole("heading", { name: "Animals" })).toBeVisible();
  await expect.poll(() => getPendingReminders(freshPage)).toEqual(reminders);
  await openTab(freshPage, "Terrariums");
  await expect(freshPage.getByRole("button", { name: /^Desert 90/ })).toBeVisible();
});
