import type { Page } from "@playwright/test";

import { createSampleId, SAMPLE_ANIMALS, SAMPLE_TERRARIUMS } from "../../dev/sample/sample-records";
import { fillField, openPreview, openTab, pressButton } from "./preview";

type Step = (page: Page) => Promise<unknown>;

const LONG_NAME = "Her Royal Highness Princess Wilhelmina of the Upper Rack III";
const { atlas, basil, juno, moss, pip } = SAMPLE_ANIMALS;
const JUNO = `/animal/${juno.id}`;
const RACK = `/terrarium/${SAMPLE_TERRARIUMS.rack.id}`;

const press =
  (name: string | RegExp): Step =>
  (page) =>
    page.getByRole("button", { name, exact: true }).first().click();
const select =
  (name: string): Step =>
  (page) =>
    page.getByRole("radio", { name, exact: true }).click();
const fill =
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
const scan =
  (text: string): Step =>
  (page) =>
    page.evaluate((code) => window.preview.scanCode(code), text);

function deny(name: "notifications" | "camera"): Step {
  return (page) =>
    page.evaluate((permission) => window.preview.setPermissionStatus(permission, "denied"), name);
}

function scroll(distance: number): Step {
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
const createEmptyScene = (...steps: Step[]) => createScene("/", press("Start empty"), ...steps);

function createLongNameScene(...steps: Step[]): Step {
  return createSampleScene(
    `/animal/${SAMPLE_ANIMALS.mango.id}`,
    press("Edit"),
    fill("Name", LONG_NAME),
    press("Save"),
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
  recovery: createSampleScene("/", truncateAnimals, waitForText("Some data could not be read")),
  "not-found": createSampleScene(`/animal/${createSampleId(999)}`),

  animals: createSampleScene("/"),
  "animals-list": createSampleScene("/", press("Show as a list")),
  "animals-empty": createEmptyScene(),
  "animals-no-match": createSampleScene("/", fill("Search", "axolotl")),
  "animals-reminders-off": createSampleScene("/", deny("notifications")),
  "animals-long-name": createLongNameScene(press("Back")),

  animal: createSampleScene(JUNO),
  "animal-timeline": createSampleScene(JUNO, scroll(480)),
  "animal-weight": createSampleScene(JUNO, select("Weight"), scroll(400)),
  "animal-refusing": createSampleScene(`/animal/${atlas.id}`),
  "animal-paused": createSampleScene(`/animal/${moss.id}`),
  "animal-ill": createSampleScene(`/animal/${basil.id}`),
  "animal-long-name": createLongNameScene(),
  "animal-new": createEmptyScene(
    press("Add animal"),
    fill("Name", "Juno"),
    press("Save"),
    waitForText("Nothing logged yet"),
  ),
  "animal-menu": createSampleScene(JUNO, press("More")),
  "animal-delete": createSampleScene(JUNO, press("More"), press("Delete animal")),
  "animal-form": createSampleScene("/animal/new"),
  "animal-form-schedule": createSampleScene(`${JUNO}/edit`, scroll(2000)),
  "animal-form-invalid": createSampleScene("/animal/new", press("Save")),
  "photo-sheet": createSampleScene("/animal/new", press("Add photo")),
  "photo-denied": createSampleScene(
    "/animal/new",
    deny("camera"),
    press("Add photo"),
    press("Camera"),
  ),

  "log-event": createSampleScene(JUNO, press("Log event")),
  "feeding-form": createSampleScene(`${JUNO}/log/feeding`),
  "feeding-form-refused": createSampleScene(`${JUNO}/log/feeding`, select("Refused")),
  "pause-form": createSampleScene(`${JUNO}/pause`),
  "weight-form": createSampleScene(`${JUNO}/log/weight`, fill("Weight", "1905")),
  "weight-form-invalid": createSampleScene(
    `${JUNO}/log/weight`,
    fill("Weight", "1,250"),
    press("Save"),
  ),
  "mating-form": createSampleScene(`${JUNO}/log/mating`),
  "mating-partner": createSampleScene(`${JUNO}/log/mating`, press(/^Partner,/)),
  "eggs-form": createSampleScene(`${JUNO}/log/eggs`, fill("Fertile", "6"), fill("Days", "60")),
  "eggs-form-invalid": createSampleScene(`${JUNO}/log/eggs`, press("Save")),
  "hatch-form": createSampleScene("/breeding", press(/^Record hatch/)),
  "molt-form": createSampleScene(`${JUNO}/log/molt`, select("Stuck")),
  "illness-form": createSampleScene(`/animal/${pip.id}/log/illness`),

  feeding: createSampleScene("/feeding", press("Ate, Pip")),
  "feeding-done": createSampleScene("/feeding", press("Mark the rest as eaten")),
  "feeding-empty": createEmptyScene(switchTab("Feeding")),
  "feeding-long-name": createLongNameScene(press("Back"), switchTab("Feeding")),

  breeding: createSampleScene("/breeding"),
  "breeding-past": createSampleScene("/breeding", scroll(2000)),
  "breeding-empty": createEmptyScene(switchTab("Breeding")),
  "breeding-long-name": createLongNameScene(press("Back"), switchTab("Breeding")),

  terrariums: createSampleScene("/terrariums"),
  "terrariums-empty": createEmptyScene(switchTab("Terrariums")),
  terrarium: createSampleScene(RACK),
  "terrarium-form": createSampleScene(`${RACK}/edit`),

  "qr-code": createSampleScene(`${JUNO}/qr`),
  scan: createSampleScene("/scan"),
  "scan-foreign": createSampleScene("/scan", waitForText("Point the camera"), scan("hello")),
  "scan-denied": createSampleScene("/", deny("camera"), press("Scan a code")),
  export: createSampleScene(`${JUNO}/export`),
  "export-nothing": createSampleScene(`${JUNO}/export`, fill("From", "2027-01-10")),

  settings: createSampleScene("/settings"),
  "settings-backup": createSampleScene("/settings", scroll(2000)),
  "settings-denied": createSampleScene("/settings", deny("notifications")),
  about: createSampleScene("/about"),
};

/** Longer than the transition of a screen or a sheet. */
const TRANSITION_MS = 600;

export async function openScene(page: Page, name: string) {
  await SCENES[name]?.(page);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_MS);
}
