import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import type { Animal } from "@/domain/animal";
import { findById, type Identified } from "@/domain/collection";
import type { AnimalEvent } from "@/domain/event";
import type { Terrarium } from "@/domain/terrarium";

import { useAnimal, useAnimalEvents, useTerrarium } from "./use-collection";

function useRouteId(name: "id" | "eventId"): string {
  return useLocalSearchParams<Record<string, string>>()[name]?.toLowerCase() ?? "";
}

/**
 * Returns `record`, or its last value until the screen gains focus again. A screen that deletes its
 * own record therefore keeps its content while it animates out.
 */
function useRetainedRecord<Item extends Identified>(
  id: string,
  record: Item | undefined,
): Item | undefined {
  const isFocused = useIsFocused();
  const [retained, setRetained] = useState({ record, isFocused });
  if (isFocused !== retained.isFocused || (record && record !== retained.record)) {
    setRetained({ record: isFocused ? record : (record ?? retained.record), isFocused });
  }
  return record ?? (retained.record?.id === id ? retained.record : undefined);
}

/** The animal of the `id` route parameter. */
export function useRouteAnimal(): Animal | undefined {
  const id = useRouteId("id");
  return useRetainedRecord(id, useAnimal(id));
}

/** The terrarium of the `id` route parameter. */
export function useRouteTerrarium(): Terrarium | undefined {
  const id = useRouteId("id");
  return useRetainedRecord(id, useTerrarium(id));
}

/** The event of the `eventId` route parameter, on the timeline of the `id` route parameter. */
export function useRouteEvent(): AnimalEvent | undefined {
  const animal = useAnimal(useRouteId("id"));
  const eventId = useRouteId("eventId");
  return useRetainedRecord(eventId, findById(useAnimalEvents(animal?.id ?? ""), eventId));
}
