import { z } from "zod";

import { clockTimeSchema, timestampSchema } from "./field-schemas";

/** The version of the stored format. */
export const SCHEMA_VERSION = 1;

export const settingsSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  weightUnit: z.enum(["g", "kg"]),
  defaultFeedTime: clockTimeSchema,
  onboardingDone: z.boolean(),
  breedingRemindersOn: z.boolean(),
  animalLayout: z.enum(["grid", "list"]),
  lastBackupAt: timestampSchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type WeightUnit = Settings["weightUnit"];

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: SCHEMA_VERSION,
  weightUnit: "g",
  defaultFeedTime: "18:00",
  onboardingDone: false,
  breedingRemindersOn: true,
  animalLayout: "grid",
};
