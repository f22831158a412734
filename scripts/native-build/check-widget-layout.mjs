import assert from "node:assert/strict";
import path from "node:path";
import vm from "node:vm";

import { PROJECT_ROOT, readText, runScript } from "./project.mjs";

const SCRIPT_DIRECTORY = "node_modules/expo-widgets/scripts";
const REGISTRY_CONFIG_PATHS = {
  ios: "ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json",
  android: "android/app/src/main/expo-widgets-layout-registry.config.json",
};

/**
 * Runs the two expo-widgets scripts that Xcode and Gradle run, then renders the registered layout
 * in the resulting runtime, as the phone does before the app's first launch.
 */
export function checkWidgetLayout(directory, platform) {
  const runtimePath = path.join(directory, `widget-runtime.${platform}.js`);
  const registryPath = path.join(directory, `widget-registry.${platform}.json`);
  runScript(`${SCRIPT_DIRECTORY}/build-bundle.mjs`, [PROJECT_ROOT, platform, runtimePath]);
  runScript(`${SCRIPT_DIRECTORY}/build-layout-registry.mjs`, [
    PROJECT_ROOT,
    platform,
    registryPath,
    path.join(directory, REGISTRY_CONFIG_PATHS[platform]),
  ]);

  const widget = JSON.parse(readText(registryPath)).widgets.FeedingWidget;
  assert.ok(widget, `The ${platform} layout registry lacks FeedingWidget`);

  const runtime = vm.createContext();
  vm.runInContext(readText(runtimePath), runtime);
  runtime.__expoWidgetLayout = vm.runInContext(`(${widget.layout})`, runtime);
  const tree = runtime.__expoWidgetRender(widget.initialProps, { colorScheme: "light" });
  assert.match(JSON.stringify(tree), /"text":"No feedings scheduled"/);
}
