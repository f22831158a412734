import { BackupTooLargeError } from "@/backup/backup-errors";
import { getSizeParameters } from "@/backup/describe-problem";
import { exportBackup } from "@/backup/export-backup";
import { showToast } from "@/hooks/show-toast";
import { useStore } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import { updateSettings } from "@/state/commands/settings-commands";

import { useBackupAction } from "./use-backup-action";
import { useBackupOverlay } from "./use-backup-overlay";

/** Returns the function that exports a backup and opens the share sheet. */
export function useBackupExport() {
  const store = useStore();
  const { dialogs, sharing } = useServices();
  const overlay = useBackupOverlay();
  const runBackupAction = useBackupAction();

  async function exportAndShare(includePhotos: boolean): Promise<void> {
    const reportProgress = overlay.createProgressReporter("export");
    const { uri, missingPhotoCount } = await exportBackup(store, { includePhotos, reportProgress });
    overlay.hide();
    await sharing.shareFile(uri, "json");
    updateSettings(store, { lastBackupAt: new Date().toISOString() });
    if (missingPhotoCount > 0) {
      const title = t("backup.export.missingPhotos", { count: missingPhotoCount });
      showToast("error", title, t("backup.export.missingPhotosHint"));
    }
  }

  async function offerExportWithoutPhotos(error: unknown): Promise<void> {
    if (!(error instanceof BackupTooLargeError)) throw error;
    overlay.hide();
    const title = t("backup.export.tooLarge");
    const sizeParameters = getSizeParameters(error.byteCount);
    if (!error.fitsWithoutPhotos) {
      showToast("error", title, t("backup.export.tooLargeWithoutPhotos", sizeParameters));
      return;
    }
    const isConfirmed = await dialogs.showDialog({
      title,
      message: t("backup.export.tooLargeWithPhotos", sizeParameters),
      confirmLabel: t("backup.export.withoutPhotos"),
      cancelLabel: t("common.cancel"),
    });
    if (isConfirmed) await exportAndShare(false);
  }

  return () =>
    runBackupAction(() => exportAndShare(true).catch(offerExportWithoutPhotos), {
      title: t("backup.export.failed"),
      message: t("backup.export.failedHint"),
    });
}
