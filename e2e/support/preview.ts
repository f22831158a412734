import { expect, type Page } from "@playwright/test";

/** Sunday 10 January 2027, 17:40 in Berlin. */
const START_TIME = "2027-01-10T17:40:00+01:00";

/** Opens `url` with the page's clock running from `time`. `?sample` loads the sample collection. */
export async function openPreview(page: Page, url = "/", time = START_TIME) {
  await page.clock.setSystemTime(new Date(time));
  await page.goto(url);
  await page.getByRole("heading").first().waitFor();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

export async function fillField(page: Page, label: string, text: string) {
  // A control of the previous screen can have the same label until the navigation commits.
  const inputs = page.locator("input, textarea").filter({ visible: true });
  await page.getByLabel(label, { exact: true }).and(inputs).fill(text);
}

export function getPendingReminders(page: Page) {
  return page.evaluate(() => window.preview.getPendingReminders());
}

/** From the Animals tab, adds an animal that is fed every 7 days, and returns to the tab. */
export async function addAnimal(page: Page, name: string) {
  await pressButton(page, "Add animal");
  await fillField(page, "Name", name);
  await fillField(page, "Feed every", "7");
  await expect(page.getByText("Next feeding: Sun 10 Jan, 18:00")).toBeVisible();
  await pressButton(page, "Save");
  await expect(page.getByRole("heading", { name })).toBeVisible();
  await pressButton(page, "Back");
}
