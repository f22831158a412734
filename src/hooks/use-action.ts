import { useErrorBoundary } from "react-error-boundary";

import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import { StorageLoadError } from "@/state/storage/read-value";

import { showToast } from "./show-toast";

function showSaveFailure(): void {
  showToast("error", t("common.actionFailed"), t("common.actionFailedHint"));
}

/**
 * Returns a function that runs `action` and resolves with whether it succeeded. A failure is logged
 * and reported through `showFailure`; a `StorageLoadError` opens the recovery screen.
 */
export function useAction() {
  const { logger } = useServices();
  const { showBoundary } = useErrorBoundary();

  return async function runAction(
    action: () => unknown,
    showFailure: () => void = showSaveFailure,
  ): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      logger.logError("A user action failed", error);
      if (error instanceof StorageLoadError) showBoundary(error);
      else showFailure();
      return false;
    }
  };
}
