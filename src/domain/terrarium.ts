import { z } from "zod";

import { idSchema, nameSchema, timestampSchema } from "./field-schemas";

export const terrariumSchema = z.object({
  id: idSchema,
  name: nameSchema,
  widthCm: z.number().optional(),
  depthCm: z.number().optional(),
  heightCm: z.number().optional(),
  notes: z.string().optional(),
  /** Relative to the document directory. */
  photoUri: z.string().optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Terrarium = z.infer<typeof terrariumSchema>;
