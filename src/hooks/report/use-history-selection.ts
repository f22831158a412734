import { useState } from "react";

import { EVENT_TYPES, type EventType } from "@/domain/event";
import {
  closeRange,
  countEventsByType,
  filterEventsByRange,
  getPresetRange,
  RANGE_PRESETS,
  type DateRange,
  type RangePreset,
} from "@/report/history-selection";

import { useAnimalEvents } from "../use-collection";
import { useToday } from "../use-now";

export type HistorySelection = ReturnType<typeof useHistorySelection>;

/** Owns the choices on the Export screen and the events that they select. */
export function useHistorySelection(animalId: string) {
  const today = useToday();
  const allEvents = useAnimalEvents(animalId);
  const [range, setRange] = useState<DateRange>({});
  const [types, setTypes] = useState<readonly EventType[]>(EVENT_TYPES);
  const [includesNotes, setIncludesNotes] = useState(true);
  const eventsInRange = filterEventsByRange(allEvents, range);

  function matchesPreset(preset: RangePreset): boolean {
    const { startDate, endDate } = getPresetRange(preset, today);
    return startDate === range.startDate && endDate === range.endDate;
  }

  return {
    hasHistory: allEvents.length > 0,
    /** Oldest first. */
    events: eventsInRange.filter(({ type }) => types.includes(type)),
    countsByType: countEventsByType(eventsInRange),
    range: closeRange(range, allEvents, today),
    /** Undefined for a custom range. */
    preset: RANGE_PRESETS.find(matchesPreset),
    types,
    includesNotes,
    selectPreset: (preset: RangePreset) => setRange(getPresetRange(preset, today)),
    updateRange: (changes: DateRange) => setRange({ ...range, ...changes }),
    toggleType: (type: EventType) =>
      setTypes(types.includes(type) ? types.filter((other) => other !== type) : [...types, type]),
    setIncludesNotes,
  };
}
