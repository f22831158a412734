import type { Animal } from "@/domain/animal";
import { getBreedingHistory } from "@/domain/breeding/breeding-history";
import { summarizeLay } from "@/domain/breeding/breeding-overview";
import { getExpectedDates } from "@/domain/breeding/expected-dates";
import { indexById } from "@/domain/collection";

import { useToday } from "../use-now";
import { useLayCancellation } from "./use-lay-cancellation";

/** The dates that are pinned above the timeline of `animal`. */
export function useExpectedDates(animal: Animal) {
  const today = useToday();
  const { records, ...layCancellation } = useLayCancellation();
  const history = getBreedingHistory(records, animal);
  const isLayCancelled = layCancellation.isCancelled(animal.id);
  return {
    expectedDates: getExpectedDates(history).filter(
      ({ kind }) => kind === "hatch" || !isLayCancelled,
    ),
    laySummary: summarizeLay(history, indexById(records.animals), today),
    layCancellation,
  };
}
