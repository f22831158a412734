import type { Animal } from "@/domain/animal";
import { relinkMating } from "@/domain/breeding/animal-removal";
import { indexById, type Collection, type Identified } from "@/domain/collection";
import {
  addCalendarDays,
  countDaysBetween,
  getTimestampDate,
  toTimestamp,
  type Timestamp,
} from "@/domain/dates";
import {
  filterEventsByType,
  getEventDate,
  type AnimalEvent,
  type EggsEvent,
  type FeedingEvent,
  type MatingEvent,
} from "@/domain/event";
import { summarizeFeedings } from "@/domain/feeding-schedule";
import type { Terrarium } from "@/domain/terrarium";
import { createImpliedFeeding } from "@/state/commands/feeding-commands";
import type { Store } from "@/state/store";

import { InvalidBackupError } from "./backup-errors";
import type { Backup, BackupAnimal } from "./backup-format";

/** Beyond this, `expectedHatchDate` may not have a four-digit year. */
const MAX_DERIVABLE_INCUBATION_DAYS = 100_000;

/** The records of a backup that the store lacks, ready to be saved. */
export type ImportPlan = {
  terrariums: Terrarium[];
  animals: Animal[];
  events: AnimalEvent[];
  /** One for each `lastFedAt` that has no accepted feeding. */
  impliedFeedings: FeedingEvent[];
  /** Stored matings whose deleted participant is among `animals`. */
  relinkedMatings: MatingEvent[];
};

function collectIds(...lists: (readonly Identified[])[]): Set<string> {
  const ids = new Set<string>();
  for (const records of lists) for (const record of records) ids.add(record.id);
  return ids;
}

function excludeStored<Item extends Identified>(
  records: readonly Item[],
  storedRecords: readonly Identified[],
): Item[] {
  const storedIds = collectIds(storedRecords);
  return records.filter((record) => !storedIds.has(record.id));
}

/** Converts a `Z` timestamp, which records no local time, to the offset of the current zone. */
function localizeTimestamp(timestamp: Timestamp): Timestamp {
  return timestamp.endsWith("Z") ? toTimestamp(new Date(timestamp)) : timestamp;
}

/** Derives `expectedHatchDate`, or `incubationDays` when the file has only the date. */
function deriveIncubation(event: EggsEvent): EggsEvent {
  const { incubationDays, expectedHatchDate } = event;
  if (incubationDays !== undefined) {
    return { ...event, expectedHatchDate: addCalendarDays(getEventDate(event), incubationDays) };
  }
  return expectedHatchDate
    ? { ...event, incubationDays: countDaysBetween(getEventDate(event), expectedHatchDate) }
    : event;
}

function convertEvent(fileEvent: AnimalEvent, animalIds: Set<string>): AnimalEvent {
  const occurredAt = localizeTimestamp(fileEvent.occurredAt);
  const event = occurredAt === fileEvent.occurredAt ? fileEvent : { ...fileEvent, occurredAt };
  if (event.type === "eggs") return deriveIncubation(event);
  return event.type === "mating" && event.partnerAnimalId && !animalIds.has(event.partnerAnimalId)
    ? { ...event, partnerAnimalId: undefined }
    : event;
}

function convertAnimal(store: Store, animal: BackupAnimal, terrariumIds: Set<string>): Animal {
  const { terrariumId, lastFedAt, nextFeedAt } = animal;
  const neverFedDueDate =
    nextFeedAt && !lastFedAt ? getTimestampDate(localizeTimestamp(nextFeedAt)) : undefined;
  return {
    ...animal,
    terrariumId: terrariumId && terrariumIds.has(terrariumId) ? terrariumId : undefined,
    firstFeedDate: animal.firstFeedDate ?? neverFedDueDate,
    // Stored events outlive their animal when the `animals` value is set aside.
    ...summarizeFeedings(store.getCareEvents(animal.id)),
  };
}

function createImpliedFeedings(
  store: Store,
  animals: readonly BackupAnimal[],
  events: readonly AnimalEvent[],
): FeedingEvent[] {
  const fedAnimalIds = new Set<string>();
  for (const event of events) {
    if (event.type === "feeding" && !event.refused) fedAnimalIds.add(event.animalId);
  }
  return animals.flatMap(({ id, lastFedAt }) =>
    lastFedAt && !fedAnimalIds.has(id)
      ? createImpliedFeeding(store, id, localizeTimestamp(lastFedAt))
      : [],
  );
}

function relinkMatings(
  { animals, breedingEvents }: Collection,
  backup: Backup,
  newAnimals: readonly Animal[],
): MatingEvent[] {
  const storedMatingsById = indexById(filterEventsByType(breedingEvents, "mating"));
  const animalsById = indexById([...animals, ...newAnimals]);
  const newAnimalIds = collectIds(newAnimals);
  return filterEventsByType(backup.events, "mating").flatMap((mating) => {
    const storedMating = storedMatingsById.get(mating.id);
    return (storedMating && relinkMating(storedMating, mating, newAnimalIds, animalsById)) ?? [];
  });
}

function validateEvents(events: readonly AnimalEvent[], animalIds: Set<string>): void {
  events.forEach((event, index) => {
    if (!animalIds.has(event.animalId)) {
      const location = { listName: "events", index } as const;
      throw new InvalidBackupError({ kind: "unknownAnimal", location });
    }
    const incubationDays = event.type === "eggs" ? event.incubationDays : undefined;
    if (incubationDays && Math.abs(incubationDays) > MAX_DERIVABLE_INCUBATION_DAYS) {
      throw new InvalidBackupError({
        kind: "invalidField",
        location: { listName: "events", index },
        field: "incubationDays",
        value: incubationDays,
      });
    }
  });
}

/**
 * Changes nothing. Each event is compared by its own id, so a stored animal can gain events.
 * @throws InvalidBackupError when an event's animal is neither in `backup` nor in `store`.
 * @throws StorageLoadError
 */
export function planImport(store: Store, backup: Backup): ImportPlan {
  const { terrariums, animals, breedingEvents } = store.getCollection();
  const terrariumIds = collectIds(terrariums, backup.terrariums);
  const animalIds = collectIds(animals, backup.animals);
  validateEvents(backup.events, animalIds);

  const storedCareEvents = [...animalIds].flatMap((animalId) => store.getCareEvents(animalId));
  const storedEvents = [...storedCareEvents, ...breedingEvents];
  const newEvents = excludeStored(backup.events, storedEvents);
  const newAnimals = excludeStored(backup.animals, animals).map((animal) =>
    convertAnimal(store, animal, terrariumIds),
  );
  return {
    terrariums: excludeStored(backup.terrariums, terrariums),
    animals: newAnimals,
    relinkedMatings: relinkMatings(store.getCollection(), backup, newAnimals),
    events: newEvents.map((event) => convertEvent(event, animalIds)),
    impliedFeedings: createImpliedFeedings(store, backup.animals, storedEvents.concat(newEvents)),
  };
}
