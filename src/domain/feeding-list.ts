import type { Animal } from "./animal";
import { getTimestampDate, MINUTE_MS, toLocalDate, type LocalDate } from "./dates";
import { compareByNextFeeding, getFeedingStatus, isDue } from "./feeding-status";

export const FEEDING_SECTIONS = ["overdue", "today", "upcoming"] as const;

/** A feeding night can pass midnight, but a tab that stays open must not offer Undo days later. */
const MAX_SNAPSHOT_AGE_MS = 8 * 60 * MINUTE_MS;

export type FeedingSection = (typeof FEEDING_SECTIONS)[number];

/** A due animal as it was when the keeper acted on its row at `takenAt`. */
export type DueSnapshot = { animal: Animal; takenAt: Date };

export type FeedingListEntry = {
  section: FeedingSection;
  animal: Animal;
  /** The animal before its feeding, while that feeding can be undone. It positions the entry. */
  previousAnimal?: Animal;
};

export type FeedingList = {
  sections: Record<FeedingSection, FeedingListEntry[]>;
  /** The animals that are due today or overdue. */
  remainingCount: number;
  /** The animals that ate or refused today. */
  loggedCount: number;
  /** The animal with the soonest feeding; absent when no animal is scheduled. */
  nextAnimal: Animal | undefined;
};

/** Returns whether a feeding was logged between the two states of one animal. */
export function hasNewFeeding(previous: Animal, current: Animal): boolean {
  return (
    previous.lastFedAt !== current.lastFedAt ||
    previous.refusalRun?.count !== current.refusalRun?.count
  );
}

function getNewestFeedingDate({ refusalRun, lastFedAt }: Animal): LocalDate | undefined {
  return refusalRun?.date ?? (lastFedAt && getTimestampDate(lastFedAt));
}

function getDueSection(animal: Animal, now: Date): FeedingSection {
  return getFeedingStatus(animal, now).kind === "overdue" ? "overdue" : "today";
}

function createEntry(
  animal: Animal,
  snapshot: DueSnapshot | undefined,
  now: Date,
): FeedingListEntry {
  if (isDue(animal, now)) return { section: getDueSection(animal, now), animal };
  const canUndo =
    snapshot &&
    now.getTime() - snapshot.takenAt.getTime() < MAX_SNAPSHOT_AGE_MS &&
    hasNewFeeding(snapshot.animal, animal);
  if (!canUndo) return { section: "upcoming", animal };
  return {
    section: getDueSection(snapshot.animal, snapshot.takenAt),
    animal,
    previousAnimal: snapshot.animal,
  };
}

/** Groups the scheduled animals. An animal logged since a recent snapshot keeps its position. */
export function buildFeedingList(
  animals: readonly Animal[],
  snapshotsByAnimalId: ReadonlyMap<string, DueSnapshot>,
  now: Date,
): FeedingList {
  const today = toLocalDate(now);
  const scheduledAnimals = animals
    .filter((animal) => animal.nextFeedDate)
    .sort(compareByNextFeeding);
  const entries = scheduledAnimals
    .map((animal) => createEntry(animal, snapshotsByAnimalId.get(animal.id), now))
    .sort((left, right) =>
      compareByNextFeeding(
        left.previousAnimal ?? left.animal,
        right.previousAnimal ?? right.animal,
      ),
    );

  const list: FeedingList = {
    sections: { overdue: [], today: [], upcoming: [] },
    remainingCount: 0,
    loggedCount: 0,
    nextAnimal: scheduledAnimals[0],
  };
  for (const entry of entries) {
    list.sections[entry.section].push(entry);
    if (entry.previousAnimal) list.loggedCount++;
    else if (entry.section !== "upcoming") list.remainingCount++;
    else if (getNewestFeedingDate(entry.animal) === today) list.loggedCount++;
  }
  return list;
}
