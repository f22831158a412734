import type { PreviewServices } from "./preview-services";
import { scanCode } from "./stand-ins/browser-code-scanner";

declare global {
  interface Window {
    preview: ReturnType<typeof createPreviewApi>;
  }
}

/** Returns `window.preview`, which the end-to-end tests use. */
export function createPreviewApi(services: PreviewServices) {
  return {
    getPendingReminders: () => services.reminders.listPending(),
    getWidgetSnapshot: () => ({
      animals: (services.widgetPublisher.snapshots.at(-1)?.animals ?? []).map(
        ({ id, name, nextFeedAt }) => ({ id, name, nextFeedAt }),
      ),
    }),
    getWrittenByteCount: services.storage.getWrittenByteCount,
    setPermissionStatus: services.setPermissionStatus,
    scanCode,
  };
}
