import { test } from "@playwright/test";

import { openScene, SCENES } from "./support/scenes";

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

for (const name of Object.keys(SCENES)) {
  for (const viewport of VIEWPORTS) {
    test(`${name} at ${viewport.width}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await openScene(page, name);
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${name}.png` });
      }
    });
  }

  test(`${name} at 200% text`, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
    await openScene(page, name);
    await page.screenshot({ path: `screenshots/390-large-text/${name}.png` });
  });
}
