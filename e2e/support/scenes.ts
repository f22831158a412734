import type { Page } from "@playwright/test";

import { createSampleId, SAMPLE_ANIMALS, SAMPLE_TERRARIUMS } from "../../dev/sample/sample-records";
import { fillField, openPreview, openTab, pressButton } from "./preview";

type Step = (page: Page) => Promise<unknown>;

const LONG_NAME = "Her Royal Highness Princess Wilhelmina of the Upper Rack III";
const { atlas, basil, juno, moss, pip } = SAMPLE_ANIMALS;
const JUNO = `/animal/${juno.id}`;
const RACK = `/terrarium/${SAMPLE_TERRARIUMS.rack.id}`;

const clickButton =
  (name: string | RegExp): Step =>
  (page) =>
    page.getByRole("button", { name, exact: true }).first().click();
const selectOption =
  (name: string): Step =>
  (page) =>
    page.getByRole("radio", { name, exact: true }).click();
const enterText =
  (label: string, text: string): Step =>
  (page) =>
    fillField(page, label, text);
const switchTab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);
const waitForText =
  (text: string): Step =>
  (page) =>
    page.getByText(text).first().waitFor();
const scanCode =
  (text: string): Step =>
  (page) =>
    page.evaluate((code) => window.preview.scanCode(code), text);

function denyPermission(name: "notifications" | "camera"): Step {
  return (page) =>
    page.evaluate((permission) => window.preview.setPermissionStatus(permission, "denied"), name);
}

function scrollPage(distance: number): Step {
  return async (page) => {
    await page.mouse.move(160, 420);
    await page.mouse.wheel(0, distance);
  };
}

function importFile(path: string): Step {
  return async (page) => {
    const chooserPromise = page.waitForEvent("filechooser");
    await pressButton(page, "Import from file");
    await (await chooserPromise).setFiles(path);
  };
}

/** Stores a truncated `animals` value, and reloads. */
async function truncateAnimals(page: Page) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open("mossback-storage");
        request.onsuccess = () => {
          const transaction = request.result.transaction("values", "readwrite");
          transaction.objectStore("values").put('[{"id":', "animals");
          transaction.oncomplete = resolve;
        };
      }),
  );
  await page.reload();
}

function createScene(url: string, ...steps: Step[]): Step {
  return async (page) => {
    await openPreview(page, url);
    for (const step of steps) await step(page);
  };
}

const createSampleScene = (path: string, ...steps: Step[]) =>
  createScene(`${path}?sample`, ...steps);
const createEmptyScene = (...steps: Step[]) =>
  createScene("/", clickButton("Start empty"), ...steps);

function createLongNameScene(...steps: Step[]): Step {
  return createSampleScene(
    `/animal/${SAMPLE_ANIMALS.mango.id}`,
    clickButton("Edit"),
    enterText("Name", LONG_NAME),
    clickButton("Save"),
    ...steps,
  );
}

/** Every screen and state, for the screenshots and the accessibility check. */
export const SCENES: Record<string, Step> = {
  "first-launch": createScene("/"),
  "import-result": createScene(
    "/",
    importFile("test/fixtures/backup-v1.json"),
    waitForText("Import complete"),
  ),
  "import-invalid": createScene(
    "/",
    importFile("package.json"),
    waitForText("File not recognised"),
  ),
  recovery: createEmptyScene(truncateAnimals, waitForText("Some data could not be read")),
  "not-found": createSampleScene(`/animal/${createSampleId(999)}`),

  animals: createSampleScene("/"),
  "animals-list": createSampleScene("/", clickButton("Show as a list")),
  "animals-empty": createEmptyScene(),
  "animals-no-match": createSampleScene("/", enterText("Search", "axolotl")),
  "animals-reminders-off": createSampleScene("/", denyPermission("notifications")),
  "animals-long-name": createLongNameScene(clickButton("Back")),

  animal: createSampleScene(JUNO),
  "animal-timeline": createSampleScene(JUNO, scrollPage(480)),
  "animal-weight": createSampleScene(JUNO, selectOption("Weight"), scrollPage(400)),
  "animal-refusing": createSampleScene(`/animal/${atlas.id}`),
  "animal-paused": createSampleScene(`/animal/${moss.id}`),
  "animal-ill": createSampleScene(`/animal/${basil.id}`),
  "animal-long-name": createLongNameScene(),
  "animal-new": createEmptyScene(
    clickButton("Add animal"),
    enterText("Name", "Juno"),
    clickButton("Save"),
    waitForText("Nothing logged yet"),
  ),
  "animal-menu": createSampleScene(JUNO, clickButton("More")),
  "animal-delete": createSampleScene(JUNO, clickButton("More"), clickButton("Delete animal")),
  "animal-form": createSampleScene("/animal/new"),
  "animal-form-schedule": createSampleScene(`${JUNO}/edit`, scrollPage(2000)),
  "animal-form-invalid": createSampleScene("/animal/new", clickButton("Save")),
  "photo-sheet": createSampleScene("/animal/new", clickButton("Add photo")),
  "photo-denied": createSampleScene(
    "/animal/new",
    denyPermission("camera"),
    clickButton("Add photo"),
    clickButton("Camera"),
  ),

  "log-event": createSampleScene(JUNO, clickButton("Log event")),
  "feeding-form": createSampleScene(`${JUNO}/log/feeding`),
  "feeding-form-refused": createSampleScene(`${JUNO}/log/feeding`, selectOption("Refused")),
  "pause-form": createSampleScene(`${JUNO}/pause`),
  "weight-form": createSampleScene(`${JUNO}/log/weight`, enterText("Weight", "1905")),
  "weight-form-invalid": createSampleScene(
    `${JUNO}/log/weight`,
    enterText("Weight", "1,250"),
    clickButton("Save"),
  ),
  "mating-form": createSampleScene(`${JUNO}/log/mating`),
  "mating-partner": createSampleScene(`${JUNO}/log/mating`, clickButton(/^Partner,/)),
  "eggs-form": createSampleScene(
    `${JUNO}/log/eggs`,
    enterText("Fertile", "6"),
    enterText("Days", "60"),
  ),
  "eggs-form-invalid": createSampleScene(`${JUNO}/log/eggs`, clickButton("Save")),
  "hatch-form": createSampleScene("/breeding", clickButton(/^Record hatch/)),
  "molt-form": createSampleScene(`${JUNO}/log/molt`, selectOption("Stuck")),
  "illness-form": createSampleScene(`/animal/${pip.id}/log/illness`),

  feeding: createSampleScene("/feeding", clickButton("Ate, Pip")),
  "feeding-done": createSampleScene("/feeding", clickButton("Mark the rest as eaten")),
  "feeding-empty": createEmptyScene(switchTab("Feeding")),
  "feeding-long-name": createLongNameScene(clickButton("Back"), switchTab("Feeding")),

  breeding: createSampleScene("/breeding"),
  "breeding-past": createSampleScene("/breeding", scrollPage(2000)),
  "breeding-empty": createEmptyScene(switchTab("Breeding")),
  "breeding-long-name": createLongNameScene(clickButton("Back"), switchTab("Breeding")),

  terrariums: createSampleScene("/terrariums"),
  "terrariums-empty": createEmptyScene(switchTab("Terrariums")),
  terrarium: createSampleScene(RACK),
  "terrarium-form": createSampleScene(`${RACK}/edit`),

  "qr-code": createSampleScene(`${JUNO}/qr`),
  scan: createSampleScene("/scan"),
  "scan-foreign": createSampleScene("/scan", waitForText("Point the camera"), scanCode("hello")),
  "scan-denied": createSampleScene("/", denyPermission("camera"), clickButton("Scan a code")),
  export: createSampleScene(`${JUNO}/export`),
  "export-nothing": createSampleScene(`${JUNO}/export`, enterText("From", "2027-01-10")),

  settings: createSampleScene("/settings"),
  "settings-backup": createSampleScene("/settings", scrollPage(2000)),
  "settings-denied": createSampleScene("/settings", denyPermission("notifications")),
  about: createSampleScene("/about"),
};

/** Longer than the transition of a screen or a sheet. */
const TRANSITION_MS = 600;

export async function openScene(page: Page, name: string) {
  await SCENES[name]?.(page);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_MS);
}
