import { z } from "zod";

import { animalSchema } from "@/domain/animal";
import type { AnimalEvent } from "@/domain/event";
import { settingsSchema } from "@/domain/settings";
import { terrariumSchema } from "@/domain/terrarium";

export const BACKUP_VERSION = 1;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

// Parsing strips the omitted fields, which belong to one phone or are derived from events.
export const backupTerrariumSchema = terrariumSchema.omit({ photoUri: true });
export const backupAnimalSchema = animalSchema.omit({
  photoUri: true,
  notificationId: true,
  lastMeal: true,
  refusalRun: true,
  nextFeedDate: true,
});
export const backupSettingsSchema = settingsSchema
  .omit({ schemaVersion: true, onboardingDone: true, lastBackupAt: true })
  .partial();

export type BackupAnimal = z.infer<typeof backupAnimalSchema>;

/** The validated content of a backup file. Ids are in lower case and unique within each list. */
export type Backup = {
  settings: z.infer<typeof backupSettingsSchema>;
  terrariums: z.infer<typeof backupTerrariumSchema>[];
  animals: BackupAnimal[];
  events: AnimalEvent[];
  /** Base64 content by the id of an animal or a terrarium. */
  photos: Map<string, string>;
};
