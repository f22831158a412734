import { useState } from "react";
import { useWatch } from "react-hook-form";

import type { Animal } from "@/domain/animal";
import { isHatchRecorded } from "@/domain/breeding/clutch";
import { suggestNamePrefix } from "@/domain/breeding/hatchling-names";
import { countDaysBetween } from "@/domain/dates";
import { getEventDate, type EggsEvent } from "@/domain/event";
import { t } from "@/i18n";
import { recordHatch, removeHatch } from "@/state/commands/breeding-commands";

import { toInputText } from "../forms/input-schemas";
import { useRecordForm } from "../forms/use-record-form";
import { useAnimals } from "../use-collection";
import { useToday } from "../use-now";
import { useStore } from "../use-runtime";
import { createHatchSchema, eggCountInput } from "./breeding-schemas";
import { useConfirmDeletion } from "../use-confirm-deletion";

export type HatchFormProps = { mother: Animal; clutch: EggsEvent };

export function useHatchForm({ mother, clutch }: HatchFormProps) {
  const store = useStore();
  const confirmDeletion = useConfirmDeletion();
  const today = useToday();
  // Read once, so that the form does not change while it closes after its own save.
  const [animals] = useState(useAnimals());
  const [isEditing] = useState(isHatchRecorded(clutch));
  const [addedHatchlingCount] = useState(clutch.addedHatchlingCount ?? 0);

  const schema = createHatchSchema(clutch, animals);
  const defaultHatchDate = clutch.actualHatchDate ?? today;
  const form = useRecordForm({
    schema,
    defaultValues: {
      actualHatchDate: defaultHatchDate,
      hatchedCount: toInputText(clutch.hatchedCount ?? clutch.fertileCount),
      addsHatchlings: false,
      namePrefix: suggestNamePrefix(mother.name, defaultHatchDate),
    },
    onSave: ({ hatch, hatchlingNames }) => recordHatch(store, clutch, hatch, hatchlingNames),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t("breeding.hatch.removeTitle"),
      t("breeding.hatch.removeMessage"),
      t("breeding.hatch.removeConfirm"),
    );
    if (isConfirmed) await form.commitAndClose(() => removeHatch(store, clutch));
  }

  const draft = useWatch({ control: form.control });
  return {
    form,
    isEditing,
    confirmRemoval,
    elapsedDays: countDaysBetween(getEventDate(clutch), draft.actualHatchDate ?? today),
    hasHatchlings:
      (eggCountInput.safeParse(draft.hatchedCount).data ?? Infinity) > addedHatchlingCount,
    addsHatchlings: draft.addsHatchlings,
    hatchlingNames: schema.safeParse(draft).data?.hatchlingNames ?? [],
    addedHatchlingCount,
  };
}
