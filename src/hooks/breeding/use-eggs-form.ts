import { useWatch } from "react-hook-form";

import { getBreedingHistory } from "@/domain/breeding/breeding-history";
import {
  calculateHatchDate,
  findLastIncubationDays,
  getIncubationDays,
  isHatchRecorded,
} from "@/domain/breeding/clutch";
import { findSpeciesHints } from "@/domain/breeding/species-hints";
import { getTimestampDate, type LocalDate } from "@/domain/dates";
import { getEventDate, type EggsEvent } from "@/domain/event";
import { t } from "@/i18n";
import { saveClutch } from "@/state/commands/breeding-commands";

import { toInputText } from "../forms/input-schemas";
import { useEventForm, type EventFormProps } from "../forms/use-event-form";
import { useStore } from "../use-runtime";
import { createEggsSchema, eggCountInput, incubationDaysInput } from "./breeding-schemas";
import { useBreedingRecords } from "./use-breeding-records";
import { useReminderNotice } from "./use-reminder-notice";

export type EggsFormModel = ReturnType<typeof useEggsForm>;

export function useEggsForm({ animal, event }: EventFormProps<EggsEvent>) {
  const store = useStore();
  const { clutches } = getBreedingHistory(useBreedingRecords(), animal);
  const getReminderNotice = useReminderNotice();
  const form = useEventForm({
    animal,
    event,
    schema: createEggsSchema(event),
    defaultValues: {
      fertileCount: toInputText(event?.fertileCount),
      infertileCount: toInputText(event?.infertileCount),
      incubationDays: toInputText(event && getIncubationDays(event)),
      nextExpectedLayDate: event?.nextExpectedLayDate ?? "",
      layCancelled: event?.layCancelled ?? false,
    },
    deleteMessage: t("breeding.eggs.deleteMessage"),
    onSave: ({ layCancelled, ...values }) =>
      saveClutch(store, {
        ...event,
        ...values,
        type: "eggs",
        layCancelled: layCancelled || undefined,
      }),
  });

  const [occurredAt, fertileText, infertileText, daysText, nextLayDate] = useWatch({
    control: form.control,
    name: ["occurredAt", "fertileCount", "infertileCount", "incubationDays", "nextExpectedLayDate"],
  });
  const layDate = getTimestampDate(occurredAt);
  const incubationDays = incubationDaysInput.safeParse(daysText).data;
  const hatchDate = calculateHatchDate(layDate, incubationDays);
  const otherClutches = clutches.filter(({ id }) => id !== event?.id);

  function getHatchNotice(date: LocalDate): string {
    if (event && isHatchRecorded(event)) return t("breeding.expected.hatchRecorded");
    const hasOnlyInfertileEggs =
      !eggCountInput.safeParse(fertileText).data && eggCountInput.safeParse(infertileText).data;
    return hasOnlyInfertileEggs ? t("breeding.expected.noFertileEggs") : getReminderNotice(date);
  }

  return {
    form,
    layDate,
    incubationDays,
    nextLayDate,
    expectedHatch: hatchDate ? { date: hatchDate, notice: getHatchNotice(hatchDate) } : undefined,
    hasLaterClutch: otherClutches.some((clutch) => getEventDate(clutch) > layDate),
    lastIncubationDays: findLastIncubationDays(
      otherClutches.filter((clutch) => getEventDate(clutch) <= layDate),
    ),
    speciesHints: findSpeciesHints(animal.species),
  };
}
