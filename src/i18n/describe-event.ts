import type { Animal } from "@/domain/animal";
import { getPartner } from "@/domain/breeding/mating";
import type { LocalDate } from "@/domain/dates";
import type { AnimalEvent, EggsEvent, MatingEvent } from "@/domain/event";
import type { WeightUnit } from "@/domain/settings";

import { describeMeal } from "./describe-feeding";
import type { Formatter } from "./formatter";
import { t } from "./index";
import { describeEggCounts } from "./describe-breeding";
import { joinDetails } from "./join-text";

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

function describeMating(event: MatingEvent, context: EventContext): EventDescription {
  const { name } = getPartner(event, context.animalId, context.animalsById);
  const expectedLay =
    event.expectedLayDate &&
    (event.layCancelled
      ? t("timeline.event.layCancelled")
      : t("timeline.event.layExpected", { date: context.formatDate(event.expectedLayDate) }));
  return {
    title: name ? t("timeline.event.pairedWith", { name }) : t("timeline.event.paired"),
    detail: expectedLay ?? "",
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
        ? { title: t("feeding.refused"), detail: event.foodType ?? "" }
        : { title: t("feeding.ate"), detail: describeMeal(event, formatter) ?? "" };
    case "weight":
      return { title: formatter.formatWeight(event.grams, context.weightUnit), detail: "" };
    case "mating":
      return describeMating(event, context);
    case "eggs": {
      const { fertileCount, infertileCount } = event;
      return {
        title: t("timeline.event.laid", { count: fertileCount + infertileCount }),
        detail: joinDetails(describeEggCounts(event), describeHatch(event, context)),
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
