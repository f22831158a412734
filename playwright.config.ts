import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/find-chromium";

const PORT = 4173;

export default defineConfig({
  projects: [
    { name: "e2e", testDir: "e2e" },
    {
      name: "screenshots",
      testDir: "e2e",
      testMatch: "screenshots.ts",
      use: { deviceScaleFactor: 2 },
    },
    { name: "paint", testDir: "benchmarks", testMatch: "paint.ts", timeout: 180_000 },
  ],
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    // A click can miss a row of a sheet that is still sliding in.
    contextOptions: { reducedMotion: "reduce" },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    launchOptions: { executablePath: findChromium() },
  },
  // PREVIEW_URL selects a running preview, such as the one of `npm run dev`.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `serve --single --no-request-logging --listen tcp://localhost:${PORT} dev/dist`,
        port: PORT,
        env: { NO_UPDATE_CHECK: "1" },
      },
});
