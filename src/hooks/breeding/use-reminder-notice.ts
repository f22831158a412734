import { toInstant, type LocalDate } from "@/domain/dates";
import { t } from "@/i18n";

import { useReminderStatus } from "../reminders/use-reminder-status";
import { useSettings } from "../use-collection";
import { useNow } from "../use-now";

/** Returns a function that says whether an open expected `date` gets a reminder. */
export function useReminderNotice() {
  const { breedingRemindersOn, defaultFeedTime } = useSettings();
  const { status } = useReminderStatus();
  const now = useNow();
  return function getReminderNotice(date: LocalDate): string {
    if (toInstant(date, defaultFeedTime) <= now) return t("breeding.expected.tooLate");
    if (!breedingRemindersOn) return t("breeding.expected.remindersOff");
    if (status.permission === "denied") return t("breeding.expected.notificationsDenied");
    return t("breeding.expected.reminderSet");
  };
}
