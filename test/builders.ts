import { randomUUID } from "node:crypto";

import type { Animal } from "@/domain/animal";
import type {
  EggsEvent,
  FeedingEvent,
  IllnessEvent,
  MatingEvent,
  MoltEvent,
  WeightEvent,
} from "@/domain/event";
import type { Terrarium } from "@/domain/terrarium";

const CREATED_AT = "2027-01-01T08:00:00.000Z";

export function buildTerrarium(fields: Partial<Terrarium> = {}): Terrarium {
  return {
    id: randomUUID(),
    name: "Rack A",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

/** Fed every 7 days at 18:00, unless `fields` says otherwise. */
export function buildAnimal(fields: Partial<Animal> = {}): Animal {
  return {
    id: randomUUID(),
    name: "Juno",
    sex: "unknown",
    status: "active",
    feedIntervalDays: 7,
    feedTime: "18:00",
    remindersOn: true,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

function buildEventBase(animal: Animal) {
  return {
    id: randomUUID(),
    animalId: animal.id,
    occurredAt: "2027-01-10T09:00:00+01:00",
    createdAt: CREATED_AT,
  };
}

export function buildFeeding(animal: Animal, fields: Partial<FeedingEvent> = {}): FeedingEvent {
  return {
    ...buildEventBase(animal),
    type: "feeding",
    refused: false,
    quantityUnit: "pieces",
    ...fields,
  };
}

export function buildWeight(animal: Animal, fields: Partial<WeightEvent> = {}): WeightEvent {
  return { ...buildEventBase(animal), type: "weight", grams: 120, ...fields };
}

export function buildMating(animal: Animal, fields: Partial<MatingEvent> = {}): MatingEvent {
  return { ...buildEventBase(animal), type: "mating", ...fields };
}

export function buildEggs(animal: Animal, fields: Partial<EggsEvent> = {}): EggsEvent {
  return { ...buildEventBase(animal), type: "eggs", fertileCount: 6, infertileCount: 0, ...fields };
}

export function buildMolt(animal: Animal, fields: Partial<MoltEvent> = {}): MoltEvent {
  return { ...buildEventBase(animal), type: "molt", result: "complete", ...fields };
}

export function buildIllness(animal: Animal, fields: Partial<IllnessEvent> = {}): IllnessEvent {
  return { ...buildEventBase(animal), type: "illness", diagnosis: "Mites", ...fields };
}
