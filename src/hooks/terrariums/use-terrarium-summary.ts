import type { Animal } from "@/domain/animal";
import { getSpeciesGroup, type SpeciesGroup } from "@/domain/species";
import type { Terrarium } from "@/domain/terrarium";
import { getOccupants, groupOccupantsByTerrariumId } from "@/domain/terrarium-occupants";
import { compareNames } from "@/domain/text";

import { useAnimals, useTerrariums } from "../use-collection";

const MAX_SILHOUETTE_COUNT = 3;

export type TerrariumSummary = {
  terrarium: Terrarium;
  occupantCount: number;
  /** The silhouettes of its artwork. */
  groups: SpeciesGroup[];
};

function getSilhouetteGroups(occupants: readonly Animal[]): SpeciesGroup[] {
  return occupants.slice(0, MAX_SILHOUETTE_COUNT).map(({ species }) => getSpeciesGroup(species));
}

/** Sorted by name. */
export function useTerrariumSummaries(): TerrariumSummary[] {
  const terrariums = useTerrariums();
  const occupantsByTerrariumId = groupOccupantsByTerrariumId(useAnimals());
  return [...terrariums].sort(compareNames).map((terrarium) => {
    const occupants = occupantsByTerrariumId.get(terrarium.id) ?? [];
    return { terrarium, occupantCount: occupants.length, groups: getSilhouetteGroups(occupants) };
  });
}

/** Returns the terrarium's animals, sorted by name, and the silhouettes of its artwork. */
export function useOccupants(terrariumId: string) {
  const occupants = getOccupants(useAnimals(), terrariumId);
  return { occupants: [...occupants].sort(compareNames), groups: getSilhouetteGroups(occupants) };
}
