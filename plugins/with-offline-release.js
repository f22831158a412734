const fs = require("node:fs");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes `INTERNET` from Android release builds, so that no library can send data.
 * `android.blockedPermissions` would also remove it from debug builds, which need it for Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/release");
      fs.mkdirSync(directory, { recursive: true });
      fs.writeFileSync(path.join(directory, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
