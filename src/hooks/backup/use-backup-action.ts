import { useRef } from "react";

import { showToast } from "@/hooks/show-toast";
import { useAction } from "@/hooks/use-action";

import { useBackupOverlay } from "./use-backup-overlay";

/**
 * Returns a function like that of `useAction`, which also hides the overlay after a failure and
 * ignores a call while the previous one is running.
 */
export function useBackupAction() {
  const runAction = useAction();
  const overlay = useBackupOverlay();
  const isRunningRef = useRef(false);

  return async function runBackupAction(
    action: () => Promise<void>,
    failure: { title: string; message: string },
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const hasSucceeded = await runAction(action, () =>
      showToast("error", failure.title, failure.message),
    );
    if (!hasSucceeded) overlay.hide();
    isRunningRef.current = false;
  };
}
