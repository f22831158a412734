import { z } from "zod";

export const MAX_NAME_LENGTH = 60;

export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/, "Expected a UUID");
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const localDateSchema = z.iso.date();
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Expected HH:mm");
export const timestampSchema = z.iso.datetime({ offset: true });
export const countSchema = z.int().min(0);

export type RecordKind = "animal" | "terrarium";
