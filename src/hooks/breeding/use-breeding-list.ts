import {
  createBreedingOverview,
  type ClutchSummary,
  type LaySummary,
} from "@/domain/breeding/breeding-overview";

import { useToday } from "../use-now";
import { useLayCancellation } from "./use-lay-cancellation";

type SectionName = keyof ReturnType<typeof createBreedingOverview>;

export type BreedingListItem = { key: string } & (
  | { type: "header"; section: SectionName }
  | { type: "incubating"; summary: ClutchSummary }
  | { type: "lay"; summary: LaySummary }
  | { type: "past"; summary: ClutchSummary; isFirst: boolean; isLast: boolean }
);

function createSection(section: SectionName, items: BreedingListItem[]): BreedingListItem[] {
  return items.length === 0 ? [] : [{ type: "header", key: section, section }, ...items];
}

function createLayItem(summary: LaySummary): BreedingListItem {
  return { type: "lay", key: summary.mother.id, summary };
}

/** The rows of the Breeding tab. */
export function useBreedingList() {
  const today = useToday();
  const { records, ...layCancellation } = useLayCancellation();
  const { incubating, expecting, paired, past } = createBreedingOverview(records, today);
  const items = [
    ...createSection(
      "incubating",
      incubating.map((summary) => ({ type: "incubating", key: summary.clutch.id, summary })),
    ),
    ...createSection("expecting", expecting.map(createLayItem)),
    ...createSection("paired", paired.map(createLayItem)),
    ...createSection(
      "past",
      past.map((summary, index) => ({
        type: "past",
        key: summary.clutch.id,
        summary,
        isFirst: index === 0,
        isLast: index === past.length - 1,
      })),
    ),
  ];
  return { items, layCancellation };
}
