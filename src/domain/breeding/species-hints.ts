import { findSpeciesName, type SpeciesName } from "../species";

export const LAY_REFERENCES = ["pairing", "ovulation", "shed"] as const;

/** The occurrence from which the days until laying are counted. "shed" is the pre-lay shed. */
type LayReference = (typeof LAY_REFERENCES)[number];

export type DayRange = readonly [minDays: number, maxDays: number];

type SpeciesFigures = {
  incubation: DayRange;
  layAfter?: Partial<Record<LayReference, DayRange>>;
  clutchInterval?: DayRange;
  /** The date of a pairing does not predict the lay. */
  storesSperm?: boolean;
  sources: readonly string[];
};

type SpeciesHints = SpeciesFigures & { name: SpeciesName };

const INCUBATION_TABLE_URL =
  "https://incubatorwarehouse.com/en-au/pages/reptile-incubation-time-and-temperature";

/** Most sources are hobby or vendor pages. A month counts as 30 days. */
const SPECIES_FIGURES: Partial<Record<SpeciesName, SpeciesFigures>> = {
  "African fat-tailed gecko": {
    incubation: [55, 70],
    sources: ["https://reptichip.com/blogs/animals/african-fat-tailed-gecko"],
  },
  Axolotl: { incubation: [17, 17], sources: ["http://axolotlcanada.com/page4/page6/page6.html"] },
  "Ball python": {
    incubation: [55, 65],
    layAfter: { ovulation: [45, 50], shed: [30, 50] },
    storesSperm: true,
    sources: [
      INCUBATION_TABLE_URL,
      "https://www.snakesforpets.com/how-to-tell-if-your-female-ball-python-is-gravid/",
      "https://biologyinsights.com/how-many-babies-do-ball-pythons-have",
    ],
  },
  "Bearded dragon": {
    incubation: [50, 80],
    layAfter: { pairing: [28, 42] },
    sources: [
      INCUBATION_TABLE_URL,
      "https://animals.mom.com/long-bearded-dragon-need-its-mother-10469.html",
    ],
  },
  "Blue dart frog": {
    incubation: [14, 18],
    sources: ["https://thereptarium.com/pages/blue-poison-dart-frogs"],
  },
  "Carpet python": {
    incubation: [55, 60],
    sources: ["https://tropical-hobbies.info/vivariumsreptilescarpet-pythons-2"],
  },
  "Corn snake": {
    incubation: [58, 65],
    layAfter: { pairing: [30, 45], shed: [10, 14] },
    sources: [
      INCUBATION_TABLE_URL,
      "http://drkreger.com/index.php?page=Cornsnake_Breeding",
      "https://furwingsandscalythings.com/do-corn-snakes-lay-eggs/",
      "http://www.snake-city.com/eggs-and-incubation.html",
    ],
  },
  "Crested gecko": {
    incubation: [60, 120],
    clutchInterval: [28, 42],
    sources: [INCUBATION_TABLE_URL, "https://www.liquisearch.com/crested_gecko/reproduction"],
  },
  "Gargoyle gecko": { incubation: [60, 100], sources: [INCUBATION_TABLE_URL] },
  "Green and black dart frog": {
    incubation: [13, 16],
    sources: [
      "https://en.m.wikisource.org/wiki/Page:Green_and_Black_Poison_Dart_Frog_Dendrobates_auratus_2018_Revision.pdf/5",
    ],
  },
  "Green iguana": {
    incubation: [90, 120],
    layAfter: { pairing: [65, 65] },
    sources: [
      "http://www.carpatzoo.ro/38-Timisoara_Zoological_Garden_and_Szeged_ZOO/233-Green_iguana.html",
    ],
  },
  Kingsnake: { incubation: [55, 75], sources: [INCUBATION_TABLE_URL] },
  "Leopard gecko": {
    incubation: [35, 89],
    layAfter: { pairing: [16, 22] },
    clutchInterval: [15, 22],
    sources: [
      INCUBATION_TABLE_URL,
      "https://reptilemaniac.com/how-often-do-leopard-geckos-lay-eggs/",
    ],
  },
  "Mourning gecko": { incubation: [65, 103], sources: ["https://animalia.bio/mourning-gecko"] },
  "Panther chameleon": {
    incubation: [150, 360],
    layAfter: { pairing: [22, 34] },
    sources: [
      "http://animals-zoo.blogspot.com/2006/12/chameleon_26.html",
      "http://www.chameleoncompany.com/Breeding.html",
    ],
  },
  "Red-eared slider": { incubation: [50, 65], sources: [INCUBATION_TABLE_URL] },
  "Russian tortoise": {
    incubation: [61, 75],
    sources: ["http://www.turtlesite.info/health/987/Russian-Tortoise.html"],
  },
  "Sulcata tortoise": {
    incubation: [90, 120],
    layAfter: { pairing: [42, 60] },
    clutchInterval: [30, 40],
    sources: [
      "https://www.liquisearch.com/african_spurred_tortoise/breeding",
      "https://crazycrittersinc.com/african-sulcata-nest-and-eggs/",
    ],
  },
  Tarantula: {
    incubation: [42, 42],
    storesSperm: true,
    sources: ["http://www.tarantulaspider.net/how-to-take-care-of-tarantula-eggs/"],
  },
  "Veiled chameleon": {
    incubation: [180, 240],
    layAfter: { pairing: [21, 42] },
    sources: [
      "http://www.multiscope.com/hotspot/herptile/veiled.htm",
      "https://www.reference.com/pets-animals/chameleon-lay-eggs-21163d14e794d6aa",
    ],
  },
  "Western hognose": {
    incubation: [55, 65],
    layAfter: { shed: [5, 10] },
    sources: [
      "https://hatchledger.com/hognose-snake-breeding-season-timing",
      "https://www.cragtophognose.co.uk/burmating/",
    ],
  },
};

/** `species` is a common or a scientific name, in any case. */
export function findSpeciesHints(species: string | undefined): SpeciesHints | undefined {
  const name = findSpeciesName(species);
  const figures = name && SPECIES_FIGURES[name];
  return figures && { name, ...figures };
}

export function getTypicalDays([minDays, maxDays]: DayRange): number {
  return Math.round((minDays + maxDays) / 2);
}
