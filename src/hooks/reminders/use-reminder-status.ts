import { useValue } from "@legendapp/state/react";

import { showToast } from "@/hooks/show-toast";
import { useAction } from "@/hooks/use-action";
import { useRuntime } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

function showSystemFailure(): void {
  showToast(
    "error",
    t("reminders.settings.systemFailed"),
    t("reminders.settings.systemFailedHint"),
  );
}

/** The outcome of the latest synchronization, and the action that resolves each problem in it. */
export function useReminderStatus() {
  const { reminderSynchronizer } = useRuntime();
  const { device, reminders } = useServices();
  const runAction = useAction();
  const status = useValue(() => reminderSynchronizer.getStatus());

  async function requestExactAlarms(): Promise<void> {
    await reminders.requestExactAlarms();
    // Granting the permission leaves the existing alarms inexact.
    await reminderSynchronizer.refresh();
  }

  const permissionAction =
    status.permission === "denied"
      ? {
          label: t("common.openSettings"),
          onPress: () => runAction(device.openSystemSettings, showSystemFailure),
        }
      : { label: t("reminders.banner.turnOn"), onPress: reminderSynchronizer.requestPermission };

  return {
    status,
    permissionAction,
    retry: reminderSynchronizer.refresh,
    allowExactAlarms: () => runAction(requestExactAlarms, showSystemFailure),
  };
}
