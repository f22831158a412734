import { filterEventsByType, getEventDate, type IllnessEvent } from "@/domain/event";
import { t } from "@/i18n";
import { saveEvent } from "@/state/commands/event-commands";

import { showToast } from "../show-toast";
import { useAction } from "../use-action";
import { useCareEvents } from "../use-collection";
import { useToday } from "../use-now";
import { useStore } from "../use-runtime";

export function useOpenIllnesses(animalId: string) {
  const store = useStore();
  const runAction = useAction();
  const today = useToday();
  const events = useCareEvents(animalId);

  async function resolveIllness(illness: IllnessEvent): Promise<void> {
    // After travel to the west, the date of `illness` can be later than `today`.
    const startDate = getEventDate(illness);
    const resolvedAt = startDate > today ? startDate : today;
    const isSaved = await runAction(() => saveEvent(store, { ...illness, resolvedAt }));
    if (isSaved) showToast("success", t("care.illness.resolvedToast"), illness.diagnosis);
  }

  return {
    /** Newest first. */
    illnesses: filterEventsByType(events, "illness")
      .filter(({ resolvedAt }) => !resolvedAt)
      .reverse(),
    resolveIllness,
  };
}
