import type { Animal } from "@/domain/animal";
import { findMother, getPartner } from "@/domain/breeding/mating";
import type { LocalDate } from "@/domain/dates";
import type { AnimalEvent, EggsEvent, MatingEvent } from "@/domain/event";
import type { WeightUnit } from "@/domain/settings";

import { describeMeal } from "./describe-feeding";
import type { Formatter } from "./formatter";
import { t } from "./index";

export type EventContext = {
  /** The animal whose timeline shows the event. A mating names the other participant. */
  animalId: string;
  animalsById: ReadonlyMap<string, Animal>;
  formatter: Formatter;
  weightUnit: WeightUnit;
  formatDate(date: LocalDate): string;
};

/** Neither text contains the event's note. `detail` is "" when there is none. */
export type EventDescription = { title: string; detail: string };

export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

function describeMating(event: MatingEvent, context: EventContext): EventDescription {
  const { name } = getPartner(event, context.animalId, context.animalsById);
  const expectedLay =
    event.expectedLayDate &&
    t("timeline.event.layExpected", { date: context.formatDate(event.expectedLayDate) });
  // Deleting the mother also sets `layCancelled`, which then says nothing about her eggs.
  const hasMother = findMother(event, context.animalsById)?.sex !== "male";
  const cancelledLay = hasMother ? t("timeline.event.layCancelled") : "";
  return {
    title: name ? t("timeline.event.pairedWith", { name }) : t("timeline.event.paired"),
    detail: event.layCancelled ? cancelledLay : (expectedLay ?? ""),
  };
}

function describeHatch(event: EggsEvent, { formatDate }: EventContext): string | undefined {
  if (!event.actualHatchDate) {
    return (
      event.expectedHatchDate &&
      t("timeline.event.hatchExpected", { date: formatDate(event.expectedHatchDate) })
    );
  }
  const date = formatDate(event.actualHatchDate);
  return event.hatchedCount === undefined
    ? t("timeline.event.hatchedWithoutCount", { date })
    : t("timeline.event.hatched", { count: event.hatchedCount, date });
}

/** Returns the texts of `event` for the timeline and the PDF. */
export function describeEvent(event: AnimalEvent, context: EventContext): EventDescription {
  const { formatter } = context;
  switch (event.type) {
    case "feeding":
      return event.refused
        ? { title: t("timeline.event.refused"), detail: event.foodType ?? "" }
        : { title: t("timeline.event.ate"), detail: describeMeal(event, formatter) ?? "" };
    case "weight":
      return { title: formatter.formatWeight(event.grams, context.weightUnit), detail: "" };
    case "mating":
      return describeMating(event, context);
    case "eggs": {
      const { fertileCount, infertileCount } = event;
      return {
        title: t("timeline.event.laid", { count: fertileCount + infertileCount }),
        detail: joinDetails(
          t("timeline.event.eggCounts", { fertileCount, infertileCount }),
          describeHatch(event, context),
        ),
      };
    }
    case "molt":
      return { title: t(`timeline.event.molt.${event.result}`), detail: event.affectedArea ?? "" };
    case "illness":
      return {
        title: event.diagnosis,
        detail: joinDetails(
          event.treatment,
          event.resolvedAt
            ? t("timeline.event.resolved", { date: context.formatDate(event.resolvedAt) })
            : t("timeline.event.unresolved"),
        ),
      };
  }
}
