import { useEffect, useRef } from "react";
import type { UseFormSetValue } from "react-hook-form";

import { addCalendarDays, getTimestampDate, type LocalDate } from "@/domain/dates";

import { daysUntilLayInput, type MatingDraft } from "./breeding-schemas";

/** Returns "" while `draft` has no valid `daysUntilLay`. */
function calculateLayDate(draft: MatingDraft): LocalDate {
  const dayCount = daysUntilLayInput.safeParse(draft.daysUntilLay).data;
  const startDate =
    draft.layReference === "pairing" ? getTimestampDate(draft.occurredAt) : draft.referenceDate;
  return dayCount === undefined ? "" : addCalendarDays(startDate, dayCount);
}

/**
 * Keeps `expectedLayDate` at `daysUntilLay` after the reference. Picking or clearing the date
 * directly empties `daysUntilLay`, so that the two never disagree.
 */
export function useLayDateCalculator(draft: MatingDraft, setValue: UseFormSetValue<MatingDraft>) {
  const { expectedLayDate } = draft;
  const calculatedDate = calculateLayDate(draft);
  const previousDateRef = useRef(calculatedDate);

  useEffect(() => {
    const previousDate = previousDateRef.current;
    previousDateRef.current = calculatedDate;
    if (calculatedDate === expectedLayDate) return;
    if (calculatedDate === previousDate) {
      if (calculatedDate) setValue("daysUntilLay", "", { shouldDirty: true });
    } else if (calculatedDate || expectedLayDate === previousDate) {
      setValue("expectedLayDate", calculatedDate, { shouldDirty: true });
    }
  }, [calculatedDate, expectedLayDate, setValue]);
}
