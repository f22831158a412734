import { z } from "zod";

import { getTimestampDate, type LocalDate } from "./dates";
import { countSchema, idSchema, localDateSchema, timestampSchema } from "./field-schemas";

export const EVENT_TYPES = ["feeding", "weight", "mating", "eggs", "molt", "illness"] as const;

export const MAX_INTERVAL_DAYS = 365;

export const dayIntervalSchema = z.int().min(1).max(MAX_INTERVAL_DAYS);
export const quantityUnitSchema = z.enum(["pieces", "g"]);
export const moltResultSchema = z.enum(["complete", "partial", "stuck"]);

export const mealSchema = z.object({
  foodType: z.string().optional(),
  quantity: z.number().optional(),
  quantityUnit: quantityUnitSchema,
});

const baseEventSchema = z.object({
  id: idSchema,
  animalId: idSchema,
  /** Carries the UTC offset at which it was logged, so its local date survives travel. */
  occurredAt: timestampSchema,
  note: z.string().optional(),
  createdAt: timestampSchema,
});

const feedingEventSchema = baseEventSchema.extend({
  type: z.literal("feeding"),
  refused: z.boolean(),
  ...mealSchema.shape,
  /** Days from a refusal to the next attempt; 1 when absent. */
  retryDays: dayIntervalSchema.optional(),
});

const weightEventSchema = baseEventSchema.extend({
  type: z.literal("weight"),
  grams: z.number().positive(),
});

const matingEventSchema = baseEventSchema.extend({
  type: z.literal("mating"),
  partnerAnimalId: idSchema.optional(),
  partnerName: z.string().optional(),
  expectedLayDate: localDateSchema.optional(),
  layCancelled: z.boolean().optional(),
});

const eggsEventSchema = baseEventSchema
  .extend({
    type: z.literal("eggs"),
    fertileCount: countSchema,
    infertileCount: countSchema,
    incubationDays: z.int().optional(),
    expectedHatchDate: localDateSchema.optional(),
    actualHatchDate: localDateSchema.optional(),
    hatchedCount: countSchema.optional(),
    /** The hatchlings that were added as animals. */
    addedHatchlingCount: countSchema.optional(),
    nextExpectedLayDate: localDateSchema.optional(),
    /** Closes `nextExpectedLayDate`. */
    layCancelled: z.boolean().optional(),
  })
  .refine((event) => event.fertileCount + event.infertileCount > 0, {
    path: ["fertileCount"],
    message: "fertileCount and infertileCount cannot both be 0",
  });

const moltEventSchema = baseEventSchema.extend({
  type: z.literal("molt"),
  result: moltResultSchema,
  affectedArea: z.string().optional(),
});

const illnessEventSchema = baseEventSchema.extend({
  type: z.literal("illness"),
  diagnosis: z.string().min(1),
  treatment: z.string().optional(),
  resolvedAt: localDateSchema.optional(),
});

/** Events that can involve two animals. */
export const breedingEventSchema = z.discriminatedUnion("type", [
  matingEventSchema,
  eggsEventSchema,
]);

/** Events that belong to one animal. */
export const careEventSchema = z.discriminatedUnion("type", [
  feedingEventSchema,
  weightEventSchema,
  moltEventSchema,
  illnessEventSchema,
]);

export const eventSchema = z.discriminatedUnion("type", [
  ...careEventSchema.options,
  ...breedingEventSchema.options,
]);

export type EventType = (typeof EVENT_TYPES)[number];
export type Meal = z.infer<typeof mealSchema>;
export type AnimalEvent = z.infer<typeof eventSchema>;
export type CareEvent = z.infer<typeof careEventSchema>;
export type BreedingEvent = z.infer<typeof breedingEventSchema>;
export type EventOfType<Type extends EventType> = Extract<AnimalEvent, { type: Type }>;
export type FeedingEvent = EventOfType<"feeding">;
export type WeightEvent = EventOfType<"weight">;
export type MatingEvent = EventOfType<"mating">;
export type EggsEvent = EventOfType<"eggs">;
export type MoltEvent = EventOfType<"molt">;
export type IllnessEvent = EventOfType<"illness">;

export function isBreedingEvent(event: AnimalEvent): event is BreedingEvent {
  return event.type === "mating" || event.type === "eggs";
}

/** Returns whether `event` appears on the timeline of `animalId`. A mating appears on two. */
export function involvesAnimal(event: AnimalEvent, animalId: string): boolean {
  return (
    event.animalId === animalId || (event.type === "mating" && event.partnerAnimalId === animalId)
  );
}

export function getEventDate(event: AnimalEvent): LocalDate {
  return getTimestampDate(event.occurredAt);
}

export function filterEventsByType<Type extends EventType>(
  events: readonly AnimalEvent[],
  type: Type,
): EventOfType<Type>[] {
  return events.filter((event): event is EventOfType<Type> => event.type === type);
}

/** Returns `events` oldest first: by instant, then by `createdAt`, then in input order. */
export function sortEvents<Event extends AnimalEvent>(events: readonly Event[]): Event[] {
  return events
    .map((event) => ({ event, instant: Date.parse(event.occurredAt) }))
    .sort(
      (left, right) =>
        left.instant - right.instant ||
        Date.parse(left.event.createdAt) - Date.parse(right.event.createdAt),
    )
    .map(({ event }) => event);
}

/** Returns every event on the timeline of `animalId`, oldest first. Both inputs are sorted. */
export function mergeAnimalEvents(
  animalId: string,
  careEvents: readonly CareEvent[],
  breedingEvents: readonly BreedingEvent[],
): readonly AnimalEvent[] {
  const ownBreedingEvents = breedingEvents.filter((event) => involvesAnimal(event, animalId));
  return ownBreedingEvents.length === 0
    ? careEvents
    : sortEvents([...careEvents, ...ownBreedingEvents]);
}
