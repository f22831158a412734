const fs = require("node:fs");
const path = require("node:path");

const plist = require("@expo/plist").default;
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET_NAME = "ExpoWidgetsTarget";
const CATALOG_NAME = "WidgetImages.xcassets";
const CATALOG_INFO = { author: "expo", version: 1 };
const FONT_FILE_NAMES = ["Solway-Bold.ttf", "SpaceMono-Bold.ttf"];

function writeContentsJson(directory, contents) {
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(path.join(directory, "Contents.json"), JSON.stringify(contents, null, 2));
}

function writeImageCatalog(imageDirectory, targetDirectory) {
  const catalogDirectory = path.join(targetDirectory, CATALOG_NAME);
  writeContentsJson(catalogDirectory, { info: CATALOG_INFO });
  for (const filename of fs.readdirSync(imageDirectory)) {
    const imageSetDirectory = path.join(catalogDirectory, `${path.parse(filename).name}.imageset`);
    writeContentsJson(imageSetDirectory, {
      info: CATALOG_INFO,
      images: [{ filename, idiom: "universal" }],
      properties: { "template-rendering-intent": "template" },
    });
    fs.copyFileSync(path.join(imageDirectory, filename), path.join(imageSetDirectory, filename));
  }
}

function writeFonts(fontDirectory, targetDirectory) {
  for (const fileName of FONT_FILE_NAMES)
    fs.copyFileSync(path.join(fontDirectory, fileName), path.join(targetDirectory, fileName));
  const infoPath = path.join(targetDirectory, "Info.plist");
  const info = plist.parse(fs.readFileSync(infoPath, "utf8"));
  fs.writeFileSync(infoPath, plist.build({ ...info, UIAppFonts: FONT_FILE_NAMES }));
}

function linkResources(project) {
  const targetUuid = project.findTargetKey(TARGET_NAME);
  if (!targetUuid)
    throw new Error(`Target ${TARGET_NAME} is missing: list with-ios-widget before expo-widgets`);
  const { buildPhases } = project.pbxNativeTargetSection()[targetUuid];
  if (buildPhases.some((phase) => phase.comment === "Resources")) return;

  project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
  for (const filepath of [CATALOG_NAME, ...FONT_FILE_NAMES])
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
}

/**
 * Adds the fonts and the images of `assets/widget` to the widget extension, which cannot use the
 * app's. Mods run in reverse order, so this plugin is listed before expo-widgets.
 */
module.exports = function withIosWidget(config) {
  return withXcodeProject(config, (modConfig) => {
    const { platformProjectRoot, projectRoot } = modConfig.modRequest;
    const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);
    linkResources(modConfig.modResults);
    writeImageCatalog(path.join(projectRoot, "assets/widget"), targetDirectory);
    writeFonts(path.join(projectRoot, "assets/fonts"), targetDirectory);
    return modConfig;
  });
};
