const fs = require("node:fs");
const path = require("node:path");

const { withFinalizedMod } = require("expo/config-plugins");

/** The shortest period that Android accepts. expo-widgets writes 0, which means never. */
const UPDATE_PERIOD_MS = 30 * 60_000;

function setUpdatePeriod(resourceDirectory) {
  const infoPath = path.join(resourceDirectory, "xml/feeding_widget_info.xml");
  const info = fs.readFileSync(infoPath, "utf8");
  fs.writeFileSync(
    infoPath,
    info.replace(/updatePeriodMillis="\d+"/, `updatePeriodMillis="${UPDATE_PERIOD_MS}"`),
  );
}

/** Adds the periodic update and the images of `assets/widget` to the widget of expo-widgets. */
module.exports = function withAndroidWidget(config) {
  return withFinalizedMod(config, [
    "android",
    (modConfig) => {
      const { platformProjectRoot, projectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, "app/src/main/res");
      setUpdatePeriod(resourceDirectory);
      fs.cpSync(
        path.join(projectRoot, "assets/widget"),
        path.join(resourceDirectory, "drawable-xxhdpi"),
        { recursive: true },
      );
      return modConfig;
    },
  ]);
};
