import type { Animal } from "../animal";
import type { MatingEvent } from "../event";

export type AnimalsById = ReadonlyMap<string, Animal>;

type Participants = Pick<MatingEvent, "animalId" | "partnerAnimalId" | "partnerName">;

/** The other participant of a mating. `animal` is absent for a partner outside the collection. */
export type Partner = { animal: Animal | undefined; name: string | undefined };

/**
 * Returns the participant that the expected lay belongs to: the female, otherwise the one that is
 * not male, otherwise the animal that `mating` was logged on.
 */
export function findMother(mating: Participants, animalsById: AnimalsById): Animal | undefined {
  const participants = [mating.animalId, mating.partnerAnimalId].flatMap(
    (id) => animalsById.get(id ?? "") ?? [],
  );
  return (
    participants.find(({ sex }) => sex === "female") ??
    participants.find(({ sex }) => sex !== "male") ??
    participants[0]
  );
}

/** Returns the partner of `animalId`, which can be either participant of `mating`. */
export function getPartner(
  mating: Participants,
  animalId: string,
  animalsById: AnimalsById,
): Partner {
  const partnerId = mating.animalId === animalId ? mating.partnerAnimalId : mating.animalId;
  const animal = partnerId === animalId ? undefined : animalsById.get(partnerId ?? "");
  // `partnerName` never names the animal that the mating was logged on.
  return {
    animal,
    name: animal?.name ?? (mating.animalId === animalId ? mating.partnerName : undefined),
  };
}

/**
 * Returns the participant fields for a mating of `animal` and `partner`. While the pair of
 * `existingMating` is unchanged, so is its `animalId`, which can decide who the mother is.
 */
export function getParticipants(
  animal: Animal,
  partner: Partner,
  existingMating: Participants | undefined,
): Participants {
  return partner.animal && partner.animal.id === existingMating?.animalId
    ? { animalId: partner.animal.id, partnerAnimalId: animal.id, partnerName: animal.name }
    : { animalId: animal.id, partnerAnimalId: partner.animal?.id, partnerName: partner.name };
}
