import type { Animal } from "@/domain/animal";
import type { AnimalEvent } from "@/domain/event";
import type { Terrarium } from "@/domain/terrarium";
import type { Transaction } from "@/state/transaction";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MAX_HISTORY_MS = 15 * 365 * DAY_MS;
const ANIMALS_PER_TERRARIUM = 4;
/** Of every 100 events of a female, one is a mating and one is the egg laying after it. */
const BREEDING_CYCLE_LENGTH = 100;
const EGGS_CYCLE_INDEX = 6;
const INCUBATION_DAYS = 60;

const NAMES = ["Juno", "Atlas", "Mango", "Noodle", "Indigo", "Basil", "Saffron", "Zoë", "Tub"];
const FEED_TIMES = ["18:00", "18:00", "18:00", "09:00", "20:30"];
const SPECIES = [
  { species: "Ball python", feedIntervalDays: 10, foodType: "Small rat", grams: 1400 },
  { species: "Corn snake", feedIntervalDays: 7, foodType: "Adult mouse", grams: 450 },
  { species: "Leopard gecko", feedIntervalDays: 3, foodType: "Crickets", grams: 65 },
  { species: "Bearded dragon", feedIntervalDays: 2, foodType: "Dubia roaches", grams: 420 },
  { species: "Blue dart frog", feedIntervalDays: 1, foodType: "Fruit flies", grams: 4 },
  { species: "Boa constrictor", feedIntervalDays: 21, foodType: "Large rat", grams: 7000 },
];

type Random = ReturnType<typeof createRandom>;
type CollectionOptions = { animalCount: number; eventCount: number; seed: number; now: Date };
type GeneratedCollection = Required<
  Pick<Transaction, "savedTerrariums" | "savedAnimals" | "savedEvents">
>;

/** Returns a Mulberry32 generator. */
function createRandom(seed: number) {
  let state = seed;
  function generateUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return (value ^ (value >>> 14)) >>> 0;
  }
  const generateHex = () => generateUint32().toString(16).padStart(8, "0");

  return {
    /** Returns an integer from 0 to `limit` - 1. */
    generateInteger: (limit: number) => Math.floor((generateUint32() / 2 ** 32) * limit),
    generateId() {
      const hex = generateHex() + generateHex();
      const middle = `${hex.slice(0, 4)}-4${hex.slice(4, 7)}-8${hex.slice(7, 10)}`;
      return `${generateHex()}-${middle}-${hex.slice(12)}${generateHex()}`;
    },
  };
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** The offset is fixed, so that the result does not depend on the current zone. */
function formatTimestamp(epochMs: number): string {
  return `${new Date(epochMs + HOUR_MS).toISOString().slice(0, 19)}+01:00`;
}

function formatDate(epochMs: number): string {
  return formatTimestamp(epochMs).slice(0, 10);
}

function generateTerrarium(random: Random, index: number, createdAt: string): Terrarium {
  return {
    id: random.generateId(),
    name: `Rack ${index + 1}`,
    widthCm: 45 + 15 * random.generateInteger(6),
    depthCm: 45,
    heightCm: 45 + 15 * random.generateInteger(3),
    createdAt,
    updatedAt: createdAt,
  };
}

/** Each even `index` is a female, and the next index is a male of her species. */
function getSpecies(index: number) {
  return getCyclicItem(SPECIES, Math.floor(index / 2));
}

function generateAnimal(random: Random, index: number, terrarium: Terrarium): Animal {
  const { species, feedIntervalDays } = getSpecies(index);
  return {
    id: random.generateId(),
    name: `${getCyclicItem(NAMES, index)} ${index + 1}`,
    species,
    sex: index % 2 === 0 ? "female" : "male",
    birthDate: terrarium.createdAt.slice(0, 10),
    terrariumId: terrarium.id,
    status: index % 25 === 24 ? "sold" : "active",
    feedIntervalDays: index % 40 === 39 ? undefined : feedIntervalDays,
    feedTime: getCyclicItem(FEED_TIMES, random.generateInteger(FEED_TIMES.length)),
    remindersOn: index % 20 !== 19,
    createdAt: terrarium.createdAt,
    updatedAt: terrarium.createdAt,
  };
}

function generateCareFields(random: Random, animalIndex: number, epochMs: number) {
  const { foodType, grams } = getSpecies(animalIndex);
  const percentile = random.generateInteger(100);
  if (percentile < 70) {
    const quantity = 1 + random.generateInteger(3);
    return { type: "feeding", refused: false, foodType, quantity, quantityUnit: "pieces" } as const;
  }
  if (percentile < 77) {
    return { type: "feeding", refused: true, foodType, quantityUnit: "pieces" } as const;
  }
  if (percentile < 92) {
    return { type: "weight", grams: (grams * (95 + random.generateInteger(10))) / 100 } as const;
  }
  if (percentile < 99) {
    return { type: "molt", result: percentile === 98 ? "stuck" : "complete" } as const;
  }
  const resolvedAt = formatDate(epochMs);
  return { type: "illness", diagnosis: "Mites", treatment: "Daily soak", resolvedAt } as const;
}

function generateEggsFields(random: Random, epochMs: number, now: Date) {
  const fertileCount = 2 + random.generateInteger(8);
  const hatchMs = epochMs + INCUBATION_DAYS * DAY_MS;
  return {
    type: "eggs",
    fertileCount,
    infertileCount: random.generateInteger(3),
    incubationDays: INCUBATION_DAYS,
    expectedHatchDate: formatDate(hatchMs),
    ...(hatchMs < now.getTime() && {
      actualHatchDate: formatDate(hatchMs),
      hatchedCount: fertileCount - random.generateInteger(2),
    }),
  } as const;
}

/** Returns `eventCount` events of the animal at `animalIndex`, oldest first and before `now`. */
function generateEvents(
  random: Random,
  animals: readonly Animal[],
  animalIndex: number,
  eventCount: number,
  now: Date,
): AnimalEvent[] {
  const animal = getCyclicItem(animals, animalIndex);
  const intervalMs = getSpecies(animalIndex).feedIntervalDays * DAY_MS;
  const stepMs = Math.min(intervalMs, Math.floor(MAX_HISTORY_MS / eventCount));
  const newestMs = now.getTime() - random.generateInteger(stepMs);
  const cycleOffset = random.generateInteger(BREEDING_CYCLE_LENGTH);

  function generateTypeFields(index: number, epochMs: number) {
    const cycleIndex = (index + cycleOffset) % BREEDING_CYCLE_LENGTH;
    if (animal.sex === "female" && cycleIndex === 0) {
      const expectedLayDate = formatDate(epochMs + EGGS_CYCLE_INDEX * stepMs);
      const partnerAnimalId = animals[animalIndex + 1]?.id;
      return { type: "mating", partnerAnimalId, expectedLayDate } as const;
    }
    return animal.sex === "female" && cycleIndex === EGGS_CYCLE_INDEX
      ? generateEggsFields(random, epochMs, now)
      : generateCareFields(random, animalIndex, epochMs);
  }

  return Array.from({ length: eventCount }, (_, index) => {
    const epochMs = newestMs - (eventCount - 1 - index) * stepMs;
    return {
      id: random.generateId(),
      animalId: animal.id,
      occurredAt: formatTimestamp(epochMs),
      note: random.generateInteger(20) === 0 ? "Alert and active this evening." : undefined,
      createdAt: new Date(epochMs).toISOString(),
      ...generateTypeFields(index, epochMs),
    };
  });
}

/** Returns the same records for the same options. The animals share `eventCount` evenly. */
export function generateCollection(options: CollectionOptions): GeneratedCollection {
  const { animalCount, eventCount, seed, now } = options;
  const random = createRandom(seed);
  const createdAt = new Date(now.getTime() - MAX_HISTORY_MS).toISOString();
  const savedTerrariums = Array.from(
    { length: Math.ceil(animalCount / ANIMALS_PER_TERRARIUM) },
    (_, index) => generateTerrarium(random, index, createdAt),
  );
  const savedAnimals = Array.from({ length: animalCount }, (_, index) => {
    const terrarium = getCyclicItem(savedTerrariums, Math.floor(index / ANIMALS_PER_TERRARIUM));
    return generateAnimal(random, index, terrarium);
  });
  const savedEvents = savedAnimals.flatMap((_, index) => {
    const animalEventCount = Math.floor((eventCount + animalCount - 1 - index) / animalCount);
    return generateEvents(random, savedAnimals, index, animalEventCount, now);
  });
  return { savedTerrariums, savedAnimals, savedEvents };
}
