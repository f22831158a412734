import { useIsFocused } from "expo-router";
import { useState } from "react";

import { cancelLay, reopenLay } from "@/state/commands/breeding-commands";

import { useAction } from "../use-action";
import { useStore } from "../use-runtime";
import { useBreedingRecords } from "./use-breeding-records";

export type LayCancellation = Omit<ReturnType<typeof useLayCancellation>, "records">;

type Cancellation = { motherId: string; eventIds: string[] };

/**
 * "No eggs this time" and its Undo. Until the screen loses focus, `records` shows the lays that
 * were cancelled here as open, so that each keeps its position in a list.
 */
export function useLayCancellation() {
  const store = useStore();
  const runAction = useAction();
  const isFocused = useIsFocused();
  const { animals, breedingEvents } = useBreedingRecords();
  const [cancellations, setCancellations] = useState<Cancellation[]>([]);
  if (!isFocused && cancellations.length > 0) setCancellations([]);

  const cancelledEventIds = new Set(cancellations.flatMap(({ eventIds }) => eventIds));

  return {
    records: {
      animals,
      breedingEvents: breedingEvents.map((event) =>
        cancelledEventIds.has(event.id) ? { ...event, layCancelled: undefined } : event,
      ),
    },
    isCancelled: (motherId: string) => cancellations.some((entry) => entry.motherId === motherId),
    cancelLay: (motherId: string) =>
      runAction(() => {
        const eventIds = cancelLay(store, motherId);
        setCancellations((entries) => [...entries, { motherId, eventIds }]);
      }),
    undoCancellation: (motherId: string) =>
      runAction(() => {
        const ownEntries = cancellations.filter((entry) => entry.motherId === motherId);
        reopenLay(
          store,
          ownEntries.flatMap(({ eventIds }) => eventIds),
        );
        setCancellations((entries) => entries.filter((entry) => entry.motherId !== motherId));
      }),
  };
}
