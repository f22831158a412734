import { exportRawData } from "@/backup/export-raw-data";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

import { useBackupAction } from "./use-backup-action";

/** Returns the function that shares every stored value as it is. It works outside the runtime too. */
export function useRawDataExport() {
  const services = useServices();
  const runBackupAction = useBackupAction();

  async function exportAndShare(): Promise<void> {
    await services.sharing.shareFile(await exportRawData(services), "json");
  }

  return () =>
    runBackupAction(exportAndShare, {
      title: t("backup.rawData.failed"),
      message: t("backup.export.failedHint"),
    });
}
