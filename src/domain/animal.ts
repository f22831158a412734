import { z } from "zod";

import { dayIntervalSchema, mealSchema } from "./event";
import {
  clockTimeSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  timestampSchema,
} from "./field-schemas";

export const sexSchema = z.enum(["male", "female", "unknown"]);
export const animalStatusSchema = z.enum(["active", "sold", "deceased"]);

/** The refusals since the newest accepted feeding. `date` and `retryDays` are the newest one's. */
const refusalRunSchema = z.object({
  count: z.int().min(1),
  date: localDateSchema,
  retryDays: dayIntervalSchema,
});

export const animalSchema = z.object({
  id: idSchema,
  name: nameSchema,
  species: z.string().optional(),
  sex: sexSchema,
  birthDate: localDateSchema.optional(),
  terrariumId: idSchema.optional(),
  /** Relative to the document directory. */
  photoUri: z.string().optional(),
  status: animalStatusSchema,
  feedIntervalDays: dayIntervalSchema.optional(),
  feedTime: clockTimeSchema,
  remindersOn: z.boolean(),
  /** The due date while the animal has no feeding. */
  firstFeedDate: localDateSchema.optional(),
  pausedUntil: localDateSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,

  // Derived in every transaction, so that lists and reminders read no events.
  lastFedAt: timestampSchema.optional(),
  lastMeal: mealSchema.optional(),
  refusalRun: refusalRunSchema.optional(),
  nextFeedDate: localDateSchema.optional(),
  nextFeedAt: timestampSchema.optional(),

  /** Written by the reminder synchronizer once the notification is scheduled. */
  notificationId: z.string().optional(),
});

export type Animal = z.infer<typeof animalSchema>;
export type AnimalStatus = z.infer<typeof animalStatusSchema>;
