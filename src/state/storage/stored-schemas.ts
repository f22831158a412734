import { z } from "zod";

import { animalSchema } from "@/domain/animal";
import { breedingEventSchema, careEventSchema } from "@/domain/event";
import { terrariumSchema } from "@/domain/terrarium";

// Compiled, because these schemas validate thousands of records on an engine without a JIT.
export const terrariumListSchema = z.compile(z.array(terrariumSchema));
export const animalListSchema = z.compile(z.array(animalSchema));
export const breedingEventListSchema = z.compile(z.array(breedingEventSchema));
export const careEventListSchema = z.compile(z.array(careEventSchema));
