import { toInstant, type LocalDate } from "@/domain/dates";
import { t } from "@/i18n";

import { useSettings } from "../use-collection";
import { useNow } from "../use-now";

/** Returns a function that says whether an open expected `date` gets a reminder. */
export function useReminderNotice() {
  const { breedingRemindersOn, defaultFeedTime } = useSettings();
  const now = useNow();
  return function getReminderNotice(date: LocalDate): string {
    if (toInstant(date, defaultFeedTime) <= now) return t("breeding.expected.tooLate");
    return t(`breeding.expected.${breedingRemindersOn ? "reminderSet" : "remindersOff"}`);
  };
}
