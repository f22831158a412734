import assert from "node:assert/strict";
import { Buffer } from "node:buffer";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import plistModule from "@expo/plist";
import configPlugins from "expo/config-plugins";

import { FONT_FILE_NAMES, readText } from "./project.mjs";

const WIDGET_TARGET_NAME = "ExpoWidgetsTarget";
const USAGE_DESCRIPTION_KEYS = [
  "NSCameraUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

function readPlist(directory, relativePath) {
  return { ...plistModule.default.parse(readText(directory, "ios", relativePath)) };
}

function listResourceNames(project, targetName) {
  const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey(targetName));
  return files.map(({ comment }) => comment.replace(" in Resources", ""));
}

function checkInfoPlist(directory) {
  const info = readPlist(directory, "Mossback/Info.plist");
  const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  assert.ok(schemes.includes("tm"), `CFBundleURLSchemes lacks tm: ${schemes}`);
  for (const key of USAGE_DESCRIPTION_KEYS)
    assert.match(info[key] ?? "", /^Mossback /, `${key} is missing or is a library's default`);
  for (const key of ["NSMicrophoneUsageDescription", "UIBackgroundModes"])
    assert.equal(info[key], undefined, `Info.plist must not have ${key}`);
}

/** The app group is the only entitlement, which excludes `aps-environment`. */
function checkEntitlements(directory) {
  for (const targetName of ["Mossback", WIDGET_TARGET_NAME]) {
    const info = readPlist(directory, `${targetName}/Info.plist`);
    assert.deepEqual(readPlist(directory, `${targetName}/${targetName}.entitlements`), {
      "com.apple.security.application-groups": [info.ExpoWidgetsAppGroupIdentifier],
    });
  }
}

function checkFonts(directory, project) {
  const { UIAppFonts } = readPlist(directory, "Mossback/Info.plist");
  assert.deepEqual(UIAppFonts.sort(), FONT_FILE_NAMES);
  for (const fileName of FONT_FILE_NAMES) {
    // iOS resolves a family by its PostScript name, which a font stores as UTF-16BE.
    const postScriptName = Buffer.from(path.parse(fileName).name, "utf16le").swap16();
    const font = readFileSync(path.join(directory, "assets/fonts", fileName));
    assert.ok(font.includes(postScriptName), `${fileName} is not named after its PostScript name`);
    assert.ok(
      listResourceNames(project, "Mossback").includes(fileName),
      `The Mossback target lacks ${fileName}`,
    );
  }
}

function checkWidgetTarget(directory, project) {
  const target = project.pbxNativeTargetSection()[project.findTargetKey(WIDGET_TARGET_NAME)];
  assert.equal(target?.productType, '"com.apple.product-type.app-extension"');
  assert.match(
    readText(directory, "ios", WIDGET_TARGET_NAME, "FeedingWidget.swift"),
    /supportedFamilies\(\[\.systemSmall, \.systemMedium, \.accessoryRectangular\]\)/,
  );

  const { UIAppFonts } = readPlist(directory, `${WIDGET_TARGET_NAME}/Info.plist`);
  assert.deepEqual(listResourceNames(project, WIDGET_TARGET_NAME), [
    "WidgetImages.xcassets",
    ...UIAppFonts,
  ]);
  const catalogDirectory = path.join(directory, "ios", WIDGET_TARGET_NAME, "WidgetImages.xcassets");
  for (const fileName of readdirSync(path.join(directory, "assets/widget"))) {
    const imageSetDirectory = path.join(catalogDirectory, fileName.replace(".png", ".imageset"));
    assert.deepEqual(readdirSync(imageSetDirectory).sort(), ["Contents.json", fileName]);
  }
}

export function checkIosProject(directory) {
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj(directory);
  checkInfoPlist(directory);
  checkEntitlements(directory);
  checkFonts(directory, project);
  checkWidgetTarget(directory, project);
}
