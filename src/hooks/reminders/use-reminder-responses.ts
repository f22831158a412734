import { useRouter, type Href } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { toLocalDate } from "@/domain/dates";
import type { Reminder } from "@/domain/reminder";
import { showToast } from "@/hooks/show-toast";
import { useAction } from "@/hooks/use-action";
import { useRuntime } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import type { ReminderResponse } from "@/services/reminders";
import { logDueFeedings, type FeedingOutcome } from "@/state/commands/feeding-commands";
import { getAnimal } from "@/state/commands/get-animal";
import type { Runtime } from "@/state/runtime";

function logFeeding({ store, formatter }: Runtime, reminder: Reminder, outcome: FeedingOutcome) {
  const [feeding] = logDueFeedings(store, reminder.animalIds, outcome);
  if (!feeding) {
    showToast("error", t("reminders.response.outdated"), t("reminders.response.outdatedHint"));
    return;
  }
  const { name, nextFeedAt } = getAnimal(store, feeding.animalId);
  const when = nextFeedAt && formatter.formatDayTime(new Date(nextFeedAt), toLocalDate(new Date()));
  store.services.device.playHapticTick();
  showToast(
    "success",
    t(`reminders.response.${outcome}`, { name }),
    when && t("reminders.response.nextFeeding", { when }),
  );
}

/** Handles taps on notifications and on their buttons. Mount it once, in the root navigator. */
export function useReminderResponses(): void {
  const runtime = useRuntime();
  const { reminders } = useServices();
  const runAction = useAction();
  // The imported `router` throws during the first render, when the launch response arrives.
  const router = useRouter();

  function openReminder({ url }: Reminder): void {
    const isTab = !url.startsWith("/animal/");
    // `navigate` would push a second copy of the tabs above an open screen.
    if (isTab && router.canDismiss()) router.dismissTo(url as Href);
    else router.navigate(url as Href);
  }

  const handleResponse = useEffectEvent(({ reminder, action }: ReminderResponse) => {
    if (action === "open") openReminder(reminder);
    else void runAction(() => logFeeding(runtime, reminder, action));
    // A tap inside the open app causes no foreground event.
    if (reminder.kind === "overflow") void runtime.reminderSynchronizer.refresh();
  });

  useEffect(
    () => reminders.subscribeToResponses((response) => handleResponse(response)),
    [reminders],
  );
}
