import type { Animal } from "@/domain/animal";
import { addCalendarDays, toInstant, toLocalDate, toTimestamp } from "@/domain/dates";
import type { AnimalEvent } from "@/domain/event";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import type { Transaction } from "@/state/transaction";

import {
  createSampleId,
  SAMPLE_ANIMALS,
  SAMPLE_TERRARIUMS,
  type SampleAnimal,
} from "./sample-records";

const FEEDING_COUNT = 16;
const FIRST_EVENT_INDEX = 0x1000;
/** Days before today, and the fraction of the current weight on that day. */
const WEIGHT_CURVE = [
  [372, 0.712],
  [322, 0.758],
  [281, 0.793],
  [202, 0.81],
  [154, 0.88],
  [84, 0.927],
  [35, 0.965],
  [7, 1],
] as const;

/** Returns a collection in the middle of a breeding season, dated relative to `now`. */
export function createSampleCollection(now: Date): Transaction {
  const getDate = (dayOffset: number) => addCalendarDays(toLocalDate(now), dayOffset);
  const createdAt = toInstant(getDate(-400)).toISOString();
  const timestamps = { createdAt, updatedAt: createdAt };
  let nextEventIndex = FIRST_EVENT_INDEX;

  function createEventBase(animal: SampleAnimal, dayOffset: number, time = "18:20") {
    return {
      id: createSampleId(nextEventIndex++),
      animalId: animal.id,
      occurredAt: toTimestamp(toInstant(getDate(dayOffset), time)),
      createdAt,
    };
  }

  function createAnimal(sample: SampleAnimal): Animal {
    const { ageDays, dueInDays: _dueInDays, meal: _meal, grams: _grams, ...fields } = sample;
    return {
      status: "active",
      feedTime: "18:00",
      remindersOn: true,
      birthDate: getDate(-ageDays),
      pausedUntil: sample === SAMPLE_ANIMALS.moss ? getDate(50) : undefined,
      ...timestamps,
      ...fields,
    };
  }

  function createRoutineEvents(animal: SampleAnimal): AnimalEvent[] {
    const feedings = Array.from({ length: FEEDING_COUNT }, (_, index): AnimalEvent => ({
      ...createEventBase(animal, animal.dueInDays - (index + 1) * animal.feedIntervalDays),
      type: "feeding",
      refused: false,
      ...animal.meal,
    }));
    const weights = WEIGHT_CURVE.map(([ageDays, fraction]): AnimalEvent => ({
      ...createEventBase(animal, -ageDays, "10:15"),
      type: "weight",
      grams: Number((animal.grams * fraction).toPrecision(animal.grams < 100 ? 2 : 3)),
    }));
    return [...feedings, ...weights];
  }

  function createMating(
    animal: SampleAnimal,
    partner: SampleAnimal,
    dayOffset: number,
    layDayOffset?: number,
  ): AnimalEvent {
    return {
      ...createEventBase(animal, dayOffset, "21:00"),
      type: "mating",
      partnerAnimalId: partner.id,
      partnerName: partner.name,
      expectedLayDate: layDayOffset === undefined ? undefined : getDate(layDayOffset),
    };
  }

  function createClutch(
    animal: SampleAnimal,
    dayOffset: number,
    incubationDays: number,
    fertileCount: number,
    infertileCount: number,
  ) {
    return {
      ...createEventBase(animal, dayOffset, "08:30"),
      type: "eggs" as const,
      fertileCount,
      infertileCount,
      incubationDays,
      expectedHatchDate: getDate(dayOffset + incubationDays),
    };
  }

  const { atlas, basil, juno, mango, noodle, saffron, sol } = SAMPLE_ANIMALS;
  const samples: SampleAnimal[] = Object.values(SAMPLE_ANIMALS);
  const events: AnimalEvent[] = [
    ...samples.flatMap(createRoutineEvents),
    ...[-20, -6].map((dayOffset): AnimalEvent => ({
      ...createEventBase(atlas, dayOffset),
      type: "feeding",
      refused: true,
      foodType: "small rat",
      quantityUnit: "pieces",
      retryDays: 14,
    })),
    {
      ...createEventBase(juno, -9, "08:00"),
      type: "molt",
      result: "complete",
      note: "Pre-lay shed, in one piece.",
    },
    {
      ...createEventBase(mango, -12, "08:00"),
      type: "molt",
      result: "partial",
      affectedArea: "Toes",
    },
    { ...createEventBase(mango, -44, "08:00"), type: "molt", result: "complete" },
    {
      ...createEventBase(basil, -4, "11:00"),
      type: "illness",
      diagnosis: "Eye infection",
      treatment: "Eye drops twice a day",
    },
    {
      ...createEventBase(noodle, -120, "11:00"),
      type: "illness",
      diagnosis: "Mites",
      treatment: "Paper substrate and baths",
      resolvedAt: getDate(-96),
    },
    createMating(mango, sol, -72),
    createClutch(mango, -53, 55, 2, 0),
    createMating(saffron, noodle, -58),
    createClutch(saffron, -21, 60, 9, 2),
    createMating(juno, atlas, -88),
    createMating(juno, atlas, -66),
    createMating(juno, atlas, -45, 23),
    createMating(juno, atlas, -420),
    { ...createClutch(juno, -330, 58, 6, 1), actualHatchDate: getDate(-272), hatchedCount: 5 },
  ];

  return {
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true },
    savedTerrariums: Object.values(SAMPLE_TERRARIUMS).map((terrarium) => ({
      ...terrarium,
      ...timestamps,
    })),
    savedAnimals: samples.map(createAnimal),
    savedEvents: events,
  };
}
