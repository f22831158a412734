import { router } from "expo-router";

import type { SheetAction } from "@/components/ui/action-sheet";
import { getExpectedLayDate } from "@/domain/breeding/breeding-history";
import { isHatchRecorded } from "@/domain/breeding/clutch";
import type { Animal } from "@/domain/animal";
import type { BreedingEvent, EggsEvent } from "@/domain/event";
import type { LayCancellation } from "@/hooks/breeding/use-lay-cancellation";
import { t } from "@/i18n";

export function openNewEventForm(animalId: string, type: BreedingEvent["type"]): void {
  router.navigate(`/animal/${animalId}/log/${type}`);
}

export function createHatchAction(clutch: EggsEvent): SheetAction {
  return {
    label: t(`breeding.actions.${isHatchRecorded(clutch) ? "editHatch" : "recordHatch"}`),
    icon: "hatch",
    onPress: () => router.navigate(`/animal/${clutch.animalId}/hatch/${clutch.id}`),
  };
}

export function createClutchActions(clutch: EggsEvent): SheetAction[] {
  return [
    createHatchAction(clutch),
    {
      label: t("breeding.actions.editClutch"),
      icon: "edit",
      onPress: () => router.navigate(`/animal/${clutch.animalId}/event/${clutch.id}`),
    },
  ];
}

/** `event` is the one whose form sets the lay date. */
export function createLayActions(
  motherId: string,
  event: BreedingEvent,
  layCancellation: LayCancellation,
): Record<"logEggs" | "editDate" | "cancelLay", SheetAction> {
  return {
    logEggs: {
      label: t("breeding.actions.logEggs"),
      icon: "eggs",
      onPress: () => openNewEventForm(motherId, "eggs"),
    },
    editDate: {
      label: t(`breeding.actions.${getExpectedLayDate(event) ? "changeLayDate" : "setLayDate"}`),
      icon: "calendar",
      onPress: () => router.navigate(`/animal/${motherId}/event/${event.id}`),
    },
    cancelLay: {
      label: t("breeding.actions.cancelLay"),
      icon: "close",
      onPress: () => layCancellation.cancelLay(motherId),
    },
  };
}

export function createOpenAnimalAction({ id, name }: Animal): SheetAction {
  return {
    label: t("breeding.actions.openAnimal", { name }),
    icon: "animal",
    onPress: () => router.navigate(`/animal/${id}`),
  };
}
