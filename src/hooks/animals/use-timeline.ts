import { useState } from "react";

import { indexById } from "@/domain/collection";
import { EVENT_TYPES, type EventType } from "@/domain/event";
import { buildTimeline } from "@/domain/timeline";
import type { EventContext } from "@/i18n/describe-event";

import { useAnimalEvents, useAnimals, useSettings } from "../use-collection";
import { useToday } from "../use-now";
import { useFormatter } from "../use-runtime";

export type Timeline = ReturnType<typeof useTimeline>;

export function useTimeline(animalId: string) {
  const events = useAnimalEvents(animalId);
  const [tab, setTab] = useState<"timeline" | "weight">("timeline");
  const [selectedType, setType] = useState<EventType>();

  const typeOptions = EVENT_TYPES.filter((option) => events.some((event) => event.type === option));
  const type = typeOptions.find((option) => option === selectedType);
  const items =
    tab === "weight" ? buildTimeline(events, "weight", false) : buildTimeline(events, type, true);

  return { items, tab, setTab, type, typeOptions, setType };
}

export function useEventContext(animalId: string): EventContext {
  const animals = useAnimals();
  const { weightUnit } = useSettings();
  const formatter = useFormatter();
  const today = useToday();
  return {
    animalId,
    animalsById: indexById(animals),
    formatter,
    weightUnit,
    formatDate: (date) => formatter.formatDate(date, today),
  };
}
