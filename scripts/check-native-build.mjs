// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./native-build/check-android-project.mjs";
import { checkBundle } from "./native-build/check-bundle.mjs";
import { checkIosProject } from "./native-build/check-ios-project.mjs";
import { checkWidgetLayout } from "./native-build/check-widget-layout.mjs";
import { generateNativeProjects } from "./native-build/project.mjs";

const STEPS = {
  Prebuild: generateNativeProjects,
  "iOS project": checkIosProject,
  "Android project": checkAndroidProject,
  "iOS widget layout": (directory) => checkWidgetLayout(directory, "ios"),
  "Android widget layout": (directory) => checkWidgetLayout(directory, "android"),
  "iOS bundle": (directory) => checkBundle(directory, "ios"),
  "Android bundle": (directory) => checkBundle(directory, "android"),
};

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), "mossback-native-"));
try {
  for (const [name, runStep] of Object.entries(STEPS)) {
    await runStep(outputDirectory);
    console.log(`ok ${name}`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
