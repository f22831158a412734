import type { Animal } from "@/domain/animal";
import type { LocalDate } from "@/domain/dates";
import type { AnimalEvent, EventType, WeightEvent } from "@/domain/event";
import type { WeightUnit } from "@/domain/settings";
import type { Formatter } from "@/i18n/formatter";
import type { FontDataUris } from "@/services/printer";

import type { DateRange } from "./history-selection";

/** Everything that the PDF of one animal is built from. */
export type HistoryInput = {
  animal: Animal;
  /** Names the partners of matings. */
  animals: readonly Animal[];
  /** The rows, oldest first: the events of `types` within `range`. */
  events: readonly AnimalEvent[];
  range: Required<DateRange>;
  types: readonly EventType[];
  includesNotes: boolean;
  /** The newest weight, which can lie outside `range`. */
  lastWeight: WeightEvent | undefined;
  photoBase64: string | undefined;
  fontDataUris: FontDataUris;
  formatter: Formatter;
  weightUnit: WeightUnit;
  regionCode: string | undefined;
  today: LocalDate;
};
