import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { openScene, SCENES } from "./support/scenes";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
// A phone has no keyboard focus order for its scroll views.
const BROWSER_ONLY_RULES = ["scrollable-region-focusable"];

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const name of Object.keys(SCENES)) {
  test(`${name} has no WCAG violation in light or dark`, async ({ page }) => {
    await openScene(page, name);
    expect(await findViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: "dark" });
    expect(await findViolations(page)).toEqual([]);
  });
}
