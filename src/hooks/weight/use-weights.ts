import { filterEventsByType, type WeightEvent } from "@/domain/event";

import { useCareEvents } from "../use-collection";

/** Oldest first. */
export function useWeights(animalId: string): WeightEvent[] {
  const events = useCareEvents(animalId);
  return filterEventsByType(events, "weight");
}
