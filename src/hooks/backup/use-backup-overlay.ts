import { createContext, use } from "react";

import type { BackupProgress, ReportProgress } from "@/backup/backup-progress";
import type { ImportCounts } from "@/backup/import-backup";

/** Within one step, the work pauses for a paint at most this often. */
const PAINT_INTERVAL_MS = 150;

export type BackupOperation = "export" | "import";

export type BackupOverlayContent =
  | { kind: "progress"; operation: BackupOperation; progress: BackupProgress }
  | { kind: "summary"; counts: ImportCounts };

type SetOverlayContent = (content: BackupOverlayContent | undefined) => void;

export const BackupOverlayContext = createContext<SetOverlayContent | undefined>(undefined);

/** Resolves after two frames: React commits in the first, and the platform draws in the second. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => requestAnimationFrame(() => resolve())),
  );
}

function createProgressReporter(
  setContent: SetOverlayContent,
  operation: BackupOperation,
): ReportProgress {
  let paintedStep: BackupProgress["step"] | undefined;
  let paintedAt = 0;
  return async (progress) => {
    if (progress.step === paintedStep && Date.now() - paintedAt < PAINT_INTERVAL_MS) return;
    setContent({ kind: "progress", operation, progress });
    await waitForPaint();
    paintedStep = progress.step;
    paintedAt = Date.now();
  };
}

/** Controls the screen that covers the app during an export or an import. */
export function useBackupOverlay() {
  const setContent = use(BackupOverlayContext);
  if (!setContent) throw new Error("useBackupOverlay requires a BackupOverlayProvider");
  return {
    createProgressReporter: (operation: BackupOperation) =>
      createProgressReporter(setContent, operation),
    showSummary: (counts: ImportCounts) => setContent({ kind: "summary", counts }),
    hide: () => setContent(undefined),
  };
}
