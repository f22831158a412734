import type { Animal } from "@/domain/animal";
import type { Meal } from "@/domain/event";
import type { Terrarium } from "@/domain/terrarium";

/** Returns a stable id, so that a sample record has a stable URL and artwork color. */
export function createSampleId(index: number): string {
  return `00000000-0000-4000-8000-${index.toString(16).padStart(12, "0")}`;
}

export const SAMPLE_TERRARIUMS = {
  desert: {
    id: createSampleId(0x105),
    name: "Desert 90",
    widthCm: 90,
    depthCm: 45,
    heightCm: 45,
    notes: "Basking spot 32 °C. Moist hide on the cool side.",
  },
  livingRoom: {
    id: createSampleId(0x103),
    name: "Living room 120",
    widthCm: 120,
    depthCm: 60,
    heightCm: 60,
  },
  rack: { id: createSampleId(0x106), name: "Rack A", widthCm: 85, depthCm: 45, heightCm: 15 },
  rainforest: {
    id: createSampleId(0x104),
    name: "Rainforest cube",
    widthCm: 45,
    depthCm: 45,
    heightCm: 60,
  },
  mesh: { id: createSampleId(0x102), name: "Tall mesh", widthCm: 60, depthCm: 60, heightCm: 120 },
} satisfies Record<string, Partial<Terrarium>>;

export type SampleAnimal = Pick<Animal, "id" | "name" | "species" | "sex"> &
  Partial<Animal> & {
    feedIntervalDays: number;
    ageDays: number;
    /** Days from today to the next feeding; negative when overdue. */
    dueInDays: number;
    meal: Meal;
    grams: number;
  };

function createMeal(quantity: number | undefined, foodType: string): Meal {
  return { quantity, foodType, quantityUnit: "pieces" };
}

const { desert, livingRoom, rack, rainforest, mesh } = SAMPLE_TERRARIUMS;

export const SAMPLE_ANIMALS = {
  noodle: {
    id: createSampleId(1),
    name: "Noodle",
    species: "Corn snake",
    sex: "male",
    terrariumId: livingRoom.id,
    ageDays: 1900,
    feedIntervalDays: 10,
    dueInDays: -2,
    meal: createMeal(1, "adult mouse"),
    grams: 610,
  },
  indigo: {
    id: createSampleId(2),
    name: "Indigo",
    species: "Blue dart frog",
    sex: "unknown",
    terrariumId: rainforest.id,
    ageDays: 500,
    feedIntervalDays: 2,
    dueInDays: 0,
    meal: createMeal(undefined, "Fruit flies"),
    grams: 5.4,
  },
  mango: {
    id: createSampleId(3),
    name: "Mango",
    species: "Leopard gecko",
    sex: "female",
    terrariumId: desert.id,
    ageDays: 1150,
    feedIntervalDays: 3,
    dueInDays: 0,
    meal: createMeal(6, "crickets"),
    grams: 64,
  },
  juno: {
    id: createSampleId(4),
    name: "Juno",
    species: "Ball python",
    sex: "female",
    terrariumId: rack.id,
    ageDays: 1600,
    feedIntervalDays: 14,
    dueInDays: 5,
    meal: createMeal(1, "medium rat"),
    grams: 1840,
  },
  pip: {
    id: createSampleId(5),
    name: "Pip",
    species: "Crested gecko",
    sex: "male",
    ageDays: 420,
    feedIntervalDays: 3,
    dueInDays: 0,
    meal: createMeal(4, "dubia roaches"),
    grams: 38,
  },
  basil: {
    id: createSampleId(6),
    name: "Basil",
    species: "Veiled chameleon",
    sex: "male",
    terrariumId: mesh.id,
    ageDays: 760,
    feedIntervalDays: 2,
    feedTime: "09:00",
    dueInDays: 1,
    meal: createMeal(5, "locusts"),
    grams: 152,
  },
  atlas: {
    id: createSampleId(7),
    name: "Atlas",
    species: "Ball python",
    sex: "male",
    terrariumId: rack.id,
    ageDays: 2100,
    feedIntervalDays: 14,
    dueInDays: -20,
    meal: createMeal(1, "small rat"),
    grams: 1120,
  },
  sol: {
    id: createSampleId(8),
    name: "Sol",
    species: "Leopard gecko",
    sex: "male",
    ageDays: 1300,
    feedIntervalDays: 4,
    dueInDays: 3,
    meal: createMeal(8, "mealworms"),
    grams: 78,
  },
  moss: {
    id: createSampleId(11),
    name: "Moss",
    species: "Hermann's tortoise",
    sex: "female",
    ageDays: 4400,
    feedIntervalDays: 2,
    dueInDays: -30,
    meal: { quantity: 60, quantityUnit: "g", foodType: "dandelion leaves" },
    grams: 1260,
  },
  saffron: {
    id: createSampleId(12),
    name: "Saffron",
    species: "Corn snake",
    sex: "female",
    terrariumId: rack.id,
    ageDays: 1700,
    feedIntervalDays: 10,
    dueInDays: 4,
    meal: createMeal(1, "adult mouse"),
    grams: 540,
  },
  ember: {
    id: createSampleId(13),
    name: "Ember",
    species: "Western hognose",
    sex: "female",
    status: "sold",
    ageDays: 640,
    feedIntervalDays: 7,
    dueInDays: -60,
    meal: createMeal(1, "fuzzy mouse"),
    grams: 96,
  },
} satisfies Record<string, SampleAnimal>;
