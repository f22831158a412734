import {
  createFakeCamera,
  createFakePermissions,
  type PermissionName,
} from "@test/fakes/fake-permissions";
import { createFakeWidgetPublisher } from "@test/fakes/fake-widget-publisher";

import { consoleLogger } from "@/adapters/console-logger";
import type { PermissionStatus } from "@/services/permission-status";
import type { Services } from "@/services/services";

import { BrowserCodeScanner } from "./stand-ins/browser-code-scanner";
import { BrowserDateTimeInput } from "./stand-ins/browser-date-time-input";
import { createBrowserDevice } from "./stand-ins/browser-device";
import { showBrowserDialog } from "./stand-ins/browser-dialogs";
import { browserFiles } from "./stand-ins/browser-files";
import { browserPrinter, browserSharing } from "./stand-ins/browser-output";
import { createBrowserPhotoPicker, loadBrowserPhotoStorage } from "./stand-ins/browser-photos";
import { createBrowserReminders } from "./stand-ins/browser-reminders";
import { loadBrowserStorage } from "./stand-ins/browser-storage";
import { BrowserTabNavigator } from "./stand-ins/browser-tab-navigator";

const PERMISSIONS_KEY = "mossback-permissions";

export type PreviewServices = Awaited<ReturnType<typeof loadPreviewServices>>;

function loadPermissions() {
  const permissions = createFakePermissions();
  Object.assign(permissions.statuses, JSON.parse(localStorage.getItem(PERMISSIONS_KEY) ?? "{}"));
  window.addEventListener("pagehide", () =>
    localStorage.setItem(PERMISSIONS_KEY, JSON.stringify(permissions.statuses)),
  );
  return permissions;
}

export async function loadPreviewServices() {
  const permissions = loadPermissions();
  const services = {
    camera: createFakeCamera(permissions),
    device: createBrowserDevice(),
    dialogs: { showDialog: showBrowserDialog },
    files: browserFiles,
    logger: consoleLogger,
    photoPicker: createBrowserPhotoPicker(permissions),
    photoStorage: await loadBrowserPhotoStorage(),
    printer: browserPrinter,
    reminders: createBrowserReminders(permissions),
    sharing: browserSharing,
    storage: await loadBrowserStorage(),
    views: {
      CodeScanner: BrowserCodeScanner,
      DateTimeInput: BrowserDateTimeInput,
      TabNavigator: BrowserTabNavigator,
    },
    widgetPublisher: createFakeWidgetPublisher(),
  } satisfies Services;

  /** Acts as a visit to the system settings: the app returns to the foreground afterwards. */
  function setPermissionStatus(name: PermissionName, status: PermissionStatus): void {
    permissions.statuses[name] = status;
    services.device.enterForeground();
  }

  return { ...services, permissions, setPermissionStatus };
}
