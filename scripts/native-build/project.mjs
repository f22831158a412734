import { spawnSync } from "node:child_process";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import tailwindConfig from "../../tailwind.config.js";

export const PROJECT_ROOT = path.resolve(import.meta.dirname, "../..");
export const EXPO_CLI_PATH = "node_modules/expo/bin/cli";

/** The font of each family that the screens use. Android resolves a family by its file name. */
export const FONT_FILE_NAMES = Object.values(tailwindConfig.theme.extend.fontFamily)
  .map(([family]) => `${family}.ttf`)
  .sort();

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"];

export function readText(...pathSegments) {
  return readFileSync(path.join(...pathSegments), "utf8");
}

/** Runs the script at `scriptPath`, relative to the project root, offline. @throws on failure. */
export function runScript(scriptPath, scriptArguments) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: PROJECT_ROOT,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
  if (status !== 0)
    throw new Error(
      `${scriptPath} ${scriptArguments.join(" ")} exited with status ${status}\n${stdout}${stderr}`,
    );
}

/** Writes `ios` and `android` into `outputDirectory`, so that the working tree stays unchanged. */
export function generateNativeProjects(outputDirectory) {
  for (const name of PREBUILD_INPUTS)
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(outputDirectory, "node_modules"));
  runScript(EXPO_CLI_PATH, ["prebuild", "--no-install", outputDirectory]);
}
