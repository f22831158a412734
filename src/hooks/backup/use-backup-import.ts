import Toast from "react-native-toast-message";

import { InvalidBackupError } from "@/backup/backup-errors";
import { describeProblem } from "@/backup/describe-problem";
import { importBackup } from "@/backup/import-backup";
import { showToast } from "@/hooks/show-toast";
import { useRuntime } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import type { Store } from "@/state/store";

import { useBackupAction } from "./use-backup-action";
import { useBackupOverlay } from "./use-backup-overlay";

type ImportTarget = { getStore(): Store; onImported(): void | Promise<void> };

/** Returns the function that picks a file and imports it. It works outside the runtime too. */
export function useImportIntoStore({ getStore, onImported }: ImportTarget) {
  const { files, logger, storage } = useServices();
  const overlay = useBackupOverlay();
  const runBackupAction = useBackupAction();

  function showInvalidBackup(error: unknown): undefined {
    if (!(error instanceof InvalidBackupError)) throw error;
    overlay.hide();
    showToast("error", t("backup.import.notRecognized"), describeProblem(error.problem));
  }

  async function finishImport(): Promise<void> {
    await onImported();
    // The journal of an import is as large as its records, and the storage file never shrinks itself.
    storage.trim();
  }

  async function pickAndImportFile(): Promise<void> {
    const store = getStore();
    const file = await files.pickFile();
    if (!file) return;
    // The error of a previous file would otherwise lie over this file's summary.
    Toast.hide();
    const reportProgress = overlay.createProgressReporter("import");
    const counts = await importBackup(store, file, reportProgress).catch(showInvalidBackup);
    if (!counts) return;
    overlay.showSummary(counts);
    // The records are committed, so a failure from here on is not a failed import.
    finishImport().catch((error: unknown) => logger.logError("finishImport failed", error));
  }

  return () =>
    runBackupAction(pickAndImportFile, {
      title: t("backup.import.failed"),
      message: t("common.actionFailedHint"),
    });
}

export function useBackupImport() {
  const { store, reminderSynchronizer } = useRuntime();
  return useImportIntoStore({
    getStore: () => store,
    onImported: () => reminderSynchronizer.rebuildAll(),
  });
}
