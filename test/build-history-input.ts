import type { Animal } from "@/domain/animal";
import { EVENT_TYPES } from "@/domain/event";
import { createFormatter } from "@/i18n/formatter";
import type { HistoryInput } from "@/report/history-input";

export function buildHistoryInput(
  animal: Animal,
  fields: Partial<HistoryInput> = {},
): HistoryInput {
  return {
    animal,
    animals: [animal],
    events: [],
    range: { startDate: "2026-01-01", endDate: "2027-01-10" },
    types: EVENT_TYPES,
    includesNotes: true,
    lastWeight: undefined,
    photoBase64: undefined,
    fontDataUris: { title: "data:font/ttf;base64,", mono: "data:font/ttf;base64," },
    formatter: createFormatter({ languageTag: "en-GB", regionCode: "GB", uses24HourClock: true }),
    weightUnit: "g",
    regionCode: "GB",
    today: "2027-01-10",
    ...fields,
  };
}
