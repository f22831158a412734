import assert from "node:assert/strict";
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import configPlugins from "expo/config-plugins";

import { FONT_FILE_NAMES, readText } from "./project.mjs";

const { Manifest, Scheme } = configPlugins.AndroidConfig;

/** `main` applies to every build, and `release` overrides it in release builds. */
const EXPECTED_PERMISSION_STATES = {
  main: {
    CAMERA: "declared",
    INTERNET: "declared",
    RECORD_AUDIO: "removed",
    SCHEDULE_EXACT_ALARM: "declared",
    SYSTEM_ALERT_WINDOW: "removed",
  },
  release: { INTERNET: "removed" },
};

function readManifest(sourceSetDirectory) {
  return Manifest.readAndroidManifestAsync(path.join(sourceSetDirectory, "AndroidManifest.xml"));
}

function getPermissionState({ manifest }, name) {
  const permission = manifest["uses-permission"].find(
    ({ $ }) => $["android:name"] === `android.permission.${name}`,
  );
  if (!permission) return "absent";
  return permission.$["tools:node"] === "remove" ? "removed" : "declared";
}

async function checkPermissions(sourceDirectory) {
  for (const [sourceSet, expectedStates] of Object.entries(EXPECTED_PERMISSION_STATES)) {
    const manifest = await readManifest(path.join(sourceDirectory, sourceSet));
    for (const [name, expectedState] of Object.entries(expectedStates)) {
      const state = getPermissionState(manifest, name);
      assert.equal(
        state,
        expectedState,
        `${name} is ${state} in the ${sourceSet} manifest, expected ${expectedState}`,
      );
    }
  }
}

function checkResources(directory, mainDirectory) {
  assert.deepEqual(readdirSync(path.join(mainDirectory, "assets/fonts")).sort(), FONT_FILE_NAMES);
  assert.match(readText(mainDirectory, "res/mipmap-anydpi-v26/ic_launcher.xml"), /<monochrome /);
  const widgetImageNames = readdirSync(path.join(directory, "assets/widget"));
  for (const fileName of ["notification_icon.png", ...widgetImageNames])
    assert.ok(
      existsSync(path.join(mainDirectory, "res/drawable-xxhdpi", fileName)),
      `res/drawable-xxhdpi lacks ${fileName}`,
    );
}

function checkWidgetProvider(application, mainDirectory) {
  const receiverNames = application.receiver.map(({ $ }) => $["android:name"]);
  assert.deepEqual(receiverNames, [".FeedingWidgetProvider"]);
  assert.match(
    readText(mainDirectory, "res/xml/feeding_widget_info.xml"),
    /updatePeriodMillis="1800000"/,
  );
}

export async function checkAndroidProject(directory) {
  const sourceDirectory = path.join(directory, "android/app/src");
  const mainDirectory = path.join(sourceDirectory, "main");
  const manifest = await readManifest(mainDirectory);
  const application = Manifest.getMainApplicationOrThrow(manifest);

  assert.ok(Scheme.hasScheme("tm", manifest), "The manifest has no intent filter for scheme tm");
  assert.equal(application.$["android:allowBackup"], "false", "allowBackup must be false");
  await checkPermissions(sourceDirectory);
  checkResources(directory, mainDirectory);
  checkWidgetProvider(application, mainDirectory);
}
