import "./src/global.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { alertDialogs } from "@/adapters/alert-dialogs";
import { CameraCodeScanner } from "@/adapters/camera-code-scanner";
import { consoleLogger } from "@/adapters/console-logger";
import { expoCamera } from "@/adapters/expo-camera";
import { createExpoDevice } from "@/adapters/expo-device";
import { expoFiles } from "@/adapters/expo-files";
import { expoPhotoPicker } from "@/adapters/expo-photo-picker";
import { expoPhotoStorage } from "@/adapters/expo-photo-storage";
import { expoPrinter } from "@/adapters/expo-printer";
import { createExpoReminders } from "@/adapters/expo-reminders";
import { expoSharing } from "@/adapters/expo-sharing";
import { createExpoWidgetPublisher } from "@/adapters/expo-widget-publisher";
import { createMmkvStorage } from "@/adapters/mmkv-storage";
import { NativeTabNavigator } from "@/adapters/native-tab-navigator";
import { SystemDateTimeInput } from "@/adapters/system-date-time-input";
import { App } from "@/mossback-app";
import type { Services } from "@/services/services";

const services: Services = {
  camera: expoCamera,
  device: createExpoDevice(consoleLogger),
  dialogs: alertDialogs,
  files: expoFiles,
  logger: consoleLogger,
  photoPicker: expoPhotoPicker,
  photoStorage: expoPhotoStorage,
  printer: expoPrinter,
  reminders: createExpoReminders(),
  sharing: expoSharing,
  storage: createMmkvStorage(),
  views: {
    CodeScanner: CameraCodeScanner,
    DateTimeInput: SystemDateTimeInput,
    TabNavigator: NativeTabNavigator,
  },
  widgetPublisher: createExpoWidgetPublisher(),
};

registerRootComponent(() => createElement(App, { services }));
