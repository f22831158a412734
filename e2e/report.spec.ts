import { execFileSync } from "node:child_process";

import { expect, test, type Page } from "@playwright/test";

import { SAMPLE_ANIMALS } from "../dev/sample/sample-records";
import { fillField, openPreview, pressButton } from "./support/preview";

const NAME = '<b>Tom & "Jerry"</b>';
const ROW_PATTERN = /^\s*\d+ \w+ \d{4}\s+\d\d:\d\d\s.*$/gm;

/** Prints from the Export screen, renders the result to a PDF and returns the text of each page. */
async function readPdfPages(page: Page): Promise<string[]> {
  await pressButton(page, "Print");
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  const printPage = await page.context().newPage();
  await printPage.setContent(html ?? "");
  const pdf = await printPage.pdf({ format: "A4" });
  const text = execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8" });
  return text.split("\f").slice(0, -1);
}

function findRows(pageText: string): string[] {
  return (pageText.match(ROW_PATTERN) ?? []).map((row) => row.replace(/\s+/g, " ").trim());
}

test("the PDF of 5 events has 5 rows, the chart and the name as text", async ({ page }) => {
  await openPreview(page, `/animal/${SAMPLE_ANIMALS.juno.id}?sample`);
  await pressButton(page, "Edit");
  await fillField(page, "Name", NAME);
  await pressButton(page, "Save");
  await pressButton(page, "Export PDF");
  await fillField(page, "From", "2026-12-06");
  await expect(page.getByText("5 entries in this PDF")).toBeVisible();

  const [pageText, ...otherPages] = await readPdfPages(page);

  expect(otherPages).toEqual([]);
  expect(pageText.split(NAME).length - 1, "occurrences in the title and the footer").toBe(2);
  expect(pageText).toMatch(/Weight \(g\)[^]*1,800[^]*Events/);
  expect(findRows(pageText)).toEqual([
    "3 Jan 2027 10:15 Weight 1,840 g",
    "1 Jan 2027 18:20 Feeding Ate · 1 medium rat",
    "1 Jan 2027 08:00 Molt Complete molt",
    "18 Dec 2026 18:20 Feeding Ate · 1 medium rat",
    "6 Dec 2026 10:15 Weight 1,780 g",
  ]);
});

test("a PDF of several pages keeps every row", async ({ page }) => {
  await openPreview(page, `/animal/${SAMPLE_ANIMALS.juno.id}/export?sample`);
  await expect(page.getByText("30 entries in this PDF")).toBeVisible();

  const pages = await readPdfPages(page);

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.flatMap(findRows)).toHaveLength(30);
});
