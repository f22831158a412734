import { useValue } from "@legendapp/state/react";

import { useAction } from "@/hooks/use-action";
import { useRuntime } from "@/hooks/use-runtime";
import { showSystemSettingsFailure, useSystemSettingsAction } from "@/hooks/use-system-settings";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

/** The outcome of the latest synchronization, and the action that resolves each problem in it. */
export function useReminderStatus() {
  const { reminderSynchronizer } = useRuntime();
  const { reminders } = useServices();
  const systemSettingsAction = useSystemSettingsAction();
  const runAction = useAction();
  const status = useValue(() => reminderSynchronizer.getStatus());

  async function requestExactAlarms(): Promise<void> {
    await reminders.requestExactAlarms();
    // Granting the permission leaves the existing alarms inexact.
    await reminderSynchronizer.refresh();
  }

  const permissionAction =
    status.permission === "denied"
      ? systemSettingsAction
      : { label: t("reminders.banner.turnOn"), onPress: reminderSynchronizer.requestPermission };

  return {
    status,
    permissionAction,
    retry: reminderSynchronizer.refresh,
    allowExactAlarms: () => runAction(requestExactAlarms, showSystemSettingsFailure),
  };
}
