import { z } from "zod";

import type { Animal } from "@/domain/animal";
import { MAX_INCUBATION_DAYS } from "@/domain/breeding/clutch";
import { createHatchlingNames } from "@/domain/breeding/hatchling-names";
import { LAY_REFERENCES } from "@/domain/breeding/species-hints";
import { getTimestampDate } from "@/domain/dates";
import { getEventDate, type EggsEvent } from "@/domain/event";
import { MAX_NAME_LENGTH } from "@/domain/field-schemas";
import { normalizeText } from "@/domain/text";
import { t } from "@/i18n";

import {
  createOptionalIntegerInput,
  optionalPastDateInput,
  optionalSelectionInput,
} from "../forms/input-schemas";
import { eventInputShape } from "../forms/use-event-form";

const MAX_EGG_COUNT = 9999;
const MAX_HATCHLING_COUNT = 200;
const MAX_DAYS_UNTIL_LAY = 730;

const optionalCountInput = createOptionalIntegerInput(0, MAX_EGG_COUNT);

export const eggCountInput = optionalCountInput.transform((count) => count ?? 0);
export const incubationDaysInput = createOptionalIntegerInput(1, MAX_INCUBATION_DAYS);
export const daysUntilLayInput = createOptionalIntegerInput(0, MAX_DAYS_UNTIL_LAY);

function addFieldIssue(context: z.RefinementCtx, fieldName: string, message: string): void {
  context.addIssue({ code: "custom", path: [fieldName], message });
}

export type MatingDraft = z.input<ReturnType<typeof createMatingSchema>>;

export function createMatingSchema(animal: Animal) {
  return z
    .object({
      ...eventInputShape,
      partnerAnimalId: optionalSelectionInput,
      /** Ignored while `partnerAnimalId` is set. */
      partnerName: z.string().trim(),
      layReference: z.enum(LAY_REFERENCES),
      /** The date of the ovulation or the pre-lay shed. */
      referenceDate: z.string(),
      daysUntilLay: daysUntilLayInput,
      expectedLayDate: optionalSelectionInput,
      replacesOtherDates: z.boolean(),
      layCancelled: z.boolean(),
    })
    .superRefine(({ occurredAt, partnerAnimalId, partnerName, expectedLayDate }, context) => {
      if (expectedLayDate && expectedLayDate < getTimestampDate(occurredAt))
        addFieldIssue(context, "expectedLayDate", t("breeding.errors.layBeforeMating"));
      if (partnerAnimalId) return;
      if (partnerName.length > MAX_NAME_LENGTH) {
        const message = t("form.errors.tooLong", { maxLength: MAX_NAME_LENGTH });
        addFieldIssue(context, "partnerName", message);
      }
      if (normalizeText(partnerName) === normalizeText(animal.name)) {
        const message = t("breeding.errors.ownPartner", { name: animal.name });
        addFieldIssue(context, "partnerName", message);
      }
    });
}

export function createEggsSchema(existingClutch: EggsEvent | undefined) {
  const { actualHatchDate, hatchedCount = 0 } = existingClutch ?? {};
  return z
    .object({
      ...eventInputShape,
      fertileCount: eggCountInput,
      infertileCount: eggCountInput,
      incubationDays: incubationDaysInput,
      nextExpectedLayDate: optionalSelectionInput,
      layCancelled: z.boolean(),
    })
    .superRefine(({ occurredAt, fertileCount, infertileCount, nextExpectedLayDate }, context) => {
      const layDate = getTimestampDate(occurredAt);
      if (fertileCount + infertileCount === 0)
        addFieldIssue(context, "fertileCount", t("breeding.errors.noEggs"));
      if (fertileCount < hatchedCount) {
        const message = t("breeding.errors.fewerThanHatched", { count: hatchedCount });
        addFieldIssue(context, "fertileCount", message);
      }
      if (actualHatchDate && actualHatchDate < layDate)
        addFieldIssue(context, "occurredAt", t("breeding.errors.layAfterHatch"));
      if (nextExpectedLayDate && nextExpectedLayDate < layDate)
        addFieldIssue(context, "nextExpectedLayDate", t("breeding.errors.nextBeforeLay"));
    });
}

/** The output includes `hatchlingNames`, for those that are to be added and not added yet. */
export function createHatchSchema(clutch: EggsEvent, animals: readonly Animal[]) {
  const { fertileCount, addedHatchlingCount = 0 } = clutch;
  return z
    .object({
      actualHatchDate: optionalPastDateInput.pipe(
        z
          .string()
          .refine((date) => date >= getEventDate(clutch), t("breeding.errors.hatchBeforeLay")),
      ),
      hatchedCount: optionalCountInput.pipe(
        z
          .number(t("breeding.errors.hatchedRequired"))
          .max(fertileCount, t("breeding.errors.moreThanFertile", { count: fertileCount })),
      ),
      addsHatchlings: z.boolean(),
      namePrefix: z.string().trim(),
    })
    .transform(({ addsHatchlings, namePrefix, ...hatch }, context) => {
      const count = addsHatchlings ? Math.max(0, hatch.hatchedCount - addedHatchlingCount) : 0;
      const hatchlingNames = createHatchlingNames(namePrefix, count, animals);
      if (count > 0 && namePrefix === "")
        addFieldIssue(context, "namePrefix", t("form.errors.nameRequired"));
      if (hatchlingNames.some((name) => name.length > MAX_NAME_LENGTH)) {
        const message = t("breeding.errors.hatchlingNameTooLong", { maxLength: MAX_NAME_LENGTH });
        addFieldIssue(context, "namePrefix", message);
      }
      if (count > MAX_HATCHLING_COUNT) {
        const message = t("breeding.errors.tooManyHatchlings", { count: MAX_HATCHLING_COUNT });
        addFieldIssue(context, "hatchedCount", message);
      }
      return { hatch, hatchlingNames };
    });
}
