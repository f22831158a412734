import { normalizeText } from "./text";

export type SpeciesGroup =
  | "axolotl"
  | "chameleon"
  | "constrictor"
  | "frog"
  | "lizard"
  | "scorpion"
  | "snake"
  | "spider"
  | "tortoise"
  | "turtle";

/** Each common name with its scientific name and other common names. */
const SPECIES_ALIASES = {
  "African fat-tailed gecko": ["Hemitheconyx caudicinctus", "Fat-tailed gecko"],
  Axolotl: ["Ambystoma mexicanum"],
  "Ball python": ["Python regius", "Royal python"],
  "Bearded dragon": ["Pogona vitticeps"],
  "Blue dart frog": [
    "Dendrobates tinctorius",
    "Dendrobates tinctorius azureus",
    "Dendrobates azureus",
  ],
  "Blue-tongued skink": ["Tiliqua scincoides"],
  "Boa constrictor": ["Boa imperator"],
  "Carpet python": ["Morelia spilota"],
  "Corn snake": ["Pantherophis guttatus"],
  "Crested gecko": ["Correlophus ciliatus"],
  "Emperor scorpion": ["Pandinus imperator"],
  "Fire salamander": ["Salamandra salamandra"],
  "Gargoyle gecko": ["Rhacodactylus auriculatus"],
  "Garter snake": ["Thamnophis sirtalis"],
  "Giant day gecko": ["Phelsuma grandis"],
  "Green and black dart frog": ["Dendrobates auratus"],
  "Green anole": ["Anolis carolinensis"],
  "Green iguana": ["Iguana iguana"],
  "Green tree python": ["Morelia viridis"],
  "Hermann's tortoise": ["Testudo hermanni"],
  "Jackson's chameleon": ["Trioceros jacksonii"],
  "Kenyan sand boa": ["Eryx colubrinus"],
  Kingsnake: ["Lampropeltis getula", "Lampropeltis californiae", "California kingsnake"],
  "Leopard gecko": ["Eublepharis macularius"],
  "Milk snake": ["Lampropeltis triangulum"],
  "Mourning gecko": ["Lepidodactylus lugubris"],
  "Pacman frog": ["Ceratophrys cranwelli"],
  "Panther chameleon": ["Furcifer pardalis"],
  "Red-eared slider": ["Trachemys scripta elegans"],
  "Red-eyed tree frog": ["Agalychnis callidryas"],
  "Russian tortoise": ["Testudo horsfieldii"],
  "Sulcata tortoise": ["Centrochelys sulcata", "African spurred tortoise"],
  Tarantula: ["Theraphosidae"],
  "Veiled chameleon": ["Chamaeleo calyptratus"],
  "Western hognose": ["Heterodon nasicus", "Western hognose snake"],
  "White's tree frog": ["Litoria caerulea"],
} as const;

export type SpeciesName = keyof typeof SPECIES_ALIASES;

const SPECIES_NAMES = Object.keys(SPECIES_ALIASES) as SpeciesName[];

const speciesByAlias = new Map(
  SPECIES_NAMES.flatMap((name) =>
    [name, ...SPECIES_ALIASES[name]].map((alias) => [normalizeText(alias), name] as const),
  ),
);

const GROUP_PATTERNS: [RegExp, SpeciesGroup][] = [
  [/python|\bboa\b|anaconda/, "constrictor"],
  [/snake|hognose|viper|cobra|racer/, "snake"],
  [/chameleon/, "chameleon"],
  [/frog|toad/, "frog"],
  [/axolotl|salamander|newt/, "axolotl"],
  [/tortoise/, "tortoise"],
  [/turtle|slider|terrapin/, "turtle"],
  [/tarantula|spider/, "spider"],
  [/scorpion/, "scorpion"],
];

/** Returns the common name for a common or scientific name in any case, if it is a known one. */
export function findSpeciesName(species: string | undefined): SpeciesName | undefined {
  return speciesByAlias.get(normalizeText(species ?? ""));
}

/** Returns the silhouette group of `species`; "lizard" when no keyword matches. */
export function getSpeciesGroup(species: string | undefined): SpeciesGroup {
  const name = normalizeText(findSpeciesName(species) ?? species ?? "");
  return GROUP_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? "lizard";
}

/** Returns the species that contain `query`: `usedSpecies` first, then the known ones. */
export function suggestSpecies(query: string, usedSpecies: readonly string[]): string[] {
  const normalizedQuery = normalizeText(query);
  const usedMatches = usedSpecies.filter((name) => normalizeText(name).includes(normalizedQuery));
  const knownMatches = [...speciesByAlias]
    .filter(([alias]) => normalizedQuery !== "" && alias.includes(normalizedQuery))
    .map(([, name]) => name);
  return [...new Set([...usedMatches, ...knownMatches])].filter((name) => name !== query);
}
