import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import path from "node:path";

import { EXPO_CLI_PATH, readText, runScript } from "./project.mjs";

/** Source map paths start at the project root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\/|^\/src\/.*\/__tests__\//;

/** The Hermes compiler has no build for Linux on Arm. */
const BYTECODE_OPTIONS =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

/** Exports the release bundle of `platform` and checks which source files it contains. */
export function checkBundle(directory, platform) {
  const exportDirectory = path.join(directory, `export-${platform}`);
  runScript(EXPO_CLI_PATH, [
    "export",
    `--platform=${platform}`,
    `--output-dir=${exportDirectory}`,
    "--source-maps",
    "--max-workers=2",
    ...BYTECODE_OPTIONS,
  ]);

  const sources = readdirSync(exportDirectory, { recursive: true })
    .filter((filePath) => filePath.endsWith(".map"))
    .flatMap((filePath) => JSON.parse(readText(exportDirectory, filePath)).sources);
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/src/widget/feeding-widget.")),
    [`/src/widget/feeding-widget.${platform}.tsx`],
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle has ${developmentSources}`);
}
