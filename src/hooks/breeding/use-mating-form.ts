import { useWatch } from "react-hook-form";

import {
  getBreedingHistory,
  getExpectedLayDate,
  getOpenLayEvents,
  type BreedingHistory,
} from "@/domain/breeding/breeding-history";
import { findMother, getParticipants, getPartner } from "@/domain/breeding/mating";
import { sortPartnerCandidates } from "@/domain/breeding/partner-candidates";
import { findSpeciesHints } from "@/domain/breeding/species-hints";
import { indexById } from "@/domain/collection";
import { getTimestampDate } from "@/domain/dates";
import { getEventDate, type MatingEvent } from "@/domain/event";
import { t } from "@/i18n";
import { saveMating } from "@/state/commands/breeding-commands";

import { useEventForm, type EventFormProps } from "../forms/use-event-form";
import { useToday } from "../use-now";
import { useStore } from "../use-runtime";
import { createMatingSchema, type MatingDraft } from "./breeding-schemas";
import { useBreedingRecords } from "./use-breeding-records";
import { useLayDateCalculator } from "./use-lay-date-calculator";
import { useReminderNotice } from "./use-reminder-notice";

export type MatingFormModel = ReturnType<typeof useMatingForm>;

/** Returns why the lay of `draft` is not open, or undefined when it is. */
function describeClosedLay(draft: MatingDraft, { mother, clutches }: BreedingHistory) {
  const matingDate = getTimestampDate(draft.occurredAt);
  if (draft.layCancelled) return t("breeding.expected.layCancelled");
  if (clutches.some((clutch) => getEventDate(clutch) >= matingDate))
    return t("breeding.expected.layClosed");
  if (mother.status !== "active")
    return t("breeding.expected.motherInactive", { name: mother.name });
  return undefined;
}

/** `animal` can be either participant of `event`; the partner fields show the other one. */
export function useMatingForm({ animal, event }: EventFormProps<MatingEvent>) {
  const store = useStore();
  const today = useToday();
  const records = useBreedingRecords();
  const getReminderNotice = useReminderNotice();
  const animalsById = indexById(records.animals);
  const savedPartner = event && getPartner(event, animal.id, animalsById);

  /** Returns what follows from the partner and the lay date in `values`. */
  function resolveMating(
    values: Partial<Pick<MatingDraft, "partnerAnimalId" | "partnerName" | "expectedLayDate">>,
  ) {
    const partner = animalsById.get(values.partnerAnimalId ?? "");
    const name = partner?.name ?? (values.partnerName || undefined);
    const participants = getParticipants(animal, { animal: partner, name }, event);
    const history = getBreedingHistory(records, findMother(participants, animalsById) ?? animal);
    const otherDatedEvents = getOpenLayEvents(history).filter((other) => {
      const date = getExpectedLayDate(other);
      return other.id !== event?.id && date !== undefined && date !== values.expectedLayDate;
    });
    return { partner, participants, history, otherDatedEvents };
  }

  const form = useEventForm({
    animal,
    event,
    schema: createMatingSchema(animal),
    defaultValues: {
      partnerAnimalId: savedPartner?.animal?.id ?? "",
      partnerName: savedPartner?.animal ? "" : (savedPartner?.name ?? ""),
      layReference: "pairing",
      referenceDate: today,
      daysUntilLay: "",
      expectedLayDate: event?.expectedLayDate ?? "",
      replacesOtherDates: false,
      layCancelled: event?.layCancelled ?? false,
    },
    deleteMessage: savedPartner?.animal && t("breeding.mating.deleteShared"),
    onSave(values) {
      const { id, createdAt, occurredAt, note, expectedLayDate } = values;
      const { participants, otherDatedEvents } = resolveMating(values);
      const layCancelled = values.layCancelled || undefined;
      saveMating(
        store,
        {
          ...participants,
          type: "mating",
          id,
          createdAt,
          occurredAt,
          note,
          expectedLayDate,
          layCancelled,
        },
        values.replacesOtherDates && expectedLayDate ? otherDatedEvents : [],
      );
    },
  });

  // Every field has a default value, so the watched draft is complete.
  const draft = useWatch({ control: form.control }) as MatingDraft;
  useLayDateCalculator(draft, form.setValue);
  const { partner, history, otherDatedEvents } = resolveMating(draft);
  const otherDates = otherDatedEvents.flatMap((other) => getExpectedLayDate(other) ?? []);

  return {
    form,
    draft,
    partner,
    partnerCandidates: sortPartnerCandidates(animal, records.animals),
    mother: history.mother,
    speciesHints: findSpeciesHints(history.mother.species),
    /** The mother's other open lay dates, earliest first. */
    otherDates: [...new Set(otherDates)].sort(),
    /** Undefined without a lay date. */
    reminderNotice: draft.expectedLayDate
      ? (describeClosedLay(draft, history) ?? getReminderNotice(draft.expectedLayDate))
      : undefined,
  };
}
