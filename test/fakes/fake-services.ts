import type { HeadlessServices } from "@/services/services";

import { createFakeDevice } from "./fake-device";
import { createFakeDialogs } from "./fake-dialogs";
import { createFakeFiles } from "./fake-files";
import { createFakeLogger } from "./fake-logger";
import { createFakePrinter, createFakeSharing } from "./fake-output";
import { createFakeCamera, createFakePermissions, type FakePermissions } from "./fake-permissions";
import { createFakePhotoPicker, createFakePhotoStorage } from "./fake-photos";
import { createFakeReminders } from "./fake-reminders";
import { createFakeWidgetPublisher } from "./fake-widget-publisher";
import { createMemoryStorage } from "./memory-storage";

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns the services of one phone. Launching twice with them simulates a relaunch. */
export function createFakeServices() {
  const permissions = createFakePermissions();
  return {
    permissions,
    camera: createFakeCamera(permissions),
    device: createFakeDevice(),
    dialogs: createFakeDialogs(),
    files: createFakeFiles(),
    logger: createFakeLogger(),
    photoPicker: createFakePhotoPicker(permissions),
    photoStorage: createFakePhotoStorage(),
    printer: createFakePrinter(),
    reminders: createFakeReminders(permissions),
    sharing: createFakeSharing(),
    storage: createMemoryStorage(),
    widgetPublisher: createFakeWidgetPublisher(),
  } satisfies HeadlessServices & { permissions: FakePermissions };
}
