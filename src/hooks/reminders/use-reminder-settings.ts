import type { Settings } from "@/domain/settings";
import { showToast } from "@/hooks/show-toast";
import { useAction } from "@/hooks/use-action";
import { useSettings } from "@/hooks/use-collection";
import { useRuntime } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import { updateSettings } from "@/state/commands/settings-commands";
import { createTestReminder } from "@/state/reminders/create-reminder";

function showTestFailure(): void {
  showToast("error", t("reminders.settings.testFailed"), t("reminders.settings.testFailedHint"));
}

export function useReminderSettings() {
  const { store, reminderSynchronizer } = useRuntime();
  const { reminders } = useServices();
  const settings = useSettings();
  const runAction = useAction();

  async function scheduleTestReminder(): Promise<void> {
    await reminderSynchronizer.requestPermission();
    if (reminderSynchronizer.getStatus().permission !== "granted") {
      showToast("error", t("reminders.banner.offTitle"), t("reminders.banner.offMessage"));
      return;
    }
    await reminders.schedule(createTestReminder(new Date()));
    showToast("success", t("reminders.settings.testSent"), t("reminders.settings.testSentHint"));
  }

  return {
    settings,
    changeSettings: (changes: Partial<Settings>) => runAction(() => updateSettings(store, changes)),
    sendTestReminder: () => runAction(scheduleTestReminder, showTestFailure),
  };
}
