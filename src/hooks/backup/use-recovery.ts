import { useState } from "react";

import { hasNewerSchemaVersion } from "@/backup/diagnose-storage";
import { useAction } from "@/hooks/use-action";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import { updateSettings } from "@/state/commands/settings-commands";
import { setValueAside } from "@/state/storage/set-aside";
import { SETTINGS_KEY } from "@/state/storage/storage-keys";
import { createStore } from "@/state/store";

import { useImportIntoStore } from "./use-backup-import";

type RecoveryStatus = "damaged" | "newerVersion" | "setAside";

/** The state of recovering from a failed load of `key`. It runs outside the runtime. */
export function useRecovery(key: string, onRestart: () => void) {
  const services = useServices();
  const { device, dialogs, storage } = services;
  const runAction = useAction();
  const [status, setStatus] = useState<RecoveryStatus>(() =>
    hasNewerSchemaVersion(storage) ? "newerVersion" : "damaged",
  );
  // The restart creates the runtime, which schedules every reminder again.
  const importBackup = useImportIntoStore({
    getStore: () => createStore(services),
    onImported: onRestart,
  });

  async function confirmSetAside(): Promise<void> {
    const isConfirmed = await dialogs.showDialog({
      title: t("backup.recovery.confirmTitle"),
      message: t("backup.recovery.confirmMessage"),
      confirmLabel: t("backup.recovery.confirm"),
      cancelLabel: t("common.cancel"),
    });
    if (!isConfirmed) return;
    const isSetAside = await runAction(() => setValueAside(storage, key, device.createId()));
    if (isSetAside) setStatus("setAside");
  }

  function restartWithoutImport(): void {
    // Default settings would open the first-launch screen over the remaining records.
    if (key === SETTINGS_KEY) updateSettings(createStore(services), { onboardingDone: true });
    onRestart();
  }

  return {
    status,
    confirmSetAside,
    importBackup,
    continueWithoutBackup: () => runAction(restartWithoutImport),
  };
}
