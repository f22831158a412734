import { useState } from "react";
import { z } from "zod";

import { getRecordPath } from "@/domain/record-link";
import type { Terrarium } from "@/domain/terrarium";
import { useServices } from "@/services/services-context";
import { saveTerrarium } from "@/state/commands/terrarium-commands";

import {
  nameInput,
  noteInput,
  optionalDecimalInput,
  optionalSelectionInput,
  toInputText,
} from "../forms/input-schemas";
import { useRecordForm } from "../forms/use-record-form";
import { useStore } from "../use-runtime";

const terrariumInput = z.object({
  photoUri: optionalSelectionInput,
  name: nameInput,
  widthCm: optionalDecimalInput,
  depthCm: optionalDecimalInput,
  heightCm: optionalDecimalInput,
  notes: noteInput,
});

/** `terrarium` is undefined for a new one, whose detail screen replaces the form after Save. */
export function useTerrariumForm(terrarium: Terrarium | undefined) {
  const store = useStore();
  const { device } = useServices();
  const [id] = useState(() => terrarium?.id ?? device.createId());
  const form = useRecordForm({
    schema: terrariumInput,
    defaultValues: {
      photoUri: terrarium?.photoUri ?? "",
      name: terrarium?.name ?? "",
      widthCm: toInputText(terrarium?.widthCm),
      depthCm: toInputText(terrarium?.depthCm),
      heightCm: toInputText(terrarium?.heightCm),
      notes: terrarium?.notes ?? "",
    },
    onSave(values) {
      saveTerrarium(store, { ...values, id });
      return terrarium ? undefined : getRecordPath({ kind: "terrarium", id });
    },
  });
  return { form, terrariumId: id };
}
