import type { Animal } from "./animal";

/** Returns the animals of each terrarium. Sold and deceased animals occupy none. */
export function groupOccupantsByTerrariumId(animals: readonly Animal[]): Map<string, Animal[]> {
  const occupantsByTerrariumId = new Map<string, Animal[]>();
  for (const animal of animals) {
    if (animal.status !== "active" || !animal.terrariumId) continue;
    const occupants = occupantsByTerrariumId.get(animal.terrariumId) ?? [];
    occupants.push(animal);
    occupantsByTerrariumId.set(animal.terrariumId, occupants);
  }
  return occupantsByTerrariumId;
}

export function getOccupants(animals: readonly Animal[], terrariumId: string): Animal[] {
  return groupOccupantsByTerrariumId(animals).get(terrariumId) ?? [];
}
