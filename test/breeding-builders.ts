import type { Animal } from "@/domain/animal";
import type { LocalDate } from "@/domain/dates";
import type { EggsEvent, MatingEvent } from "@/domain/event";

import { buildAnimal, buildEggs, buildMating } from "./builders";

/** A ball python without a feeding schedule, so that every reminder is a breeding reminder. */
export function buildBreeder(fields: Partial<Animal>): Animal {
  return buildAnimal({ species: "Ball python", feedIntervalDays: undefined, ...fields });
}

export const juno = buildBreeder({ name: "Juno", sex: "female" });
export const atlas = buildBreeder({ name: "Atlas", sex: "male" });
export const zeus = buildBreeder({ name: "Zeus", sex: "male" });

/** A mating with Atlas, logged on Juno. */
export function buildPairing(date: LocalDate, fields: Partial<MatingEvent> = {}): MatingEvent {
  return buildMating(juno, {
    partnerAnimalId: atlas.id,
    partnerName: atlas.name,
    occurredAt: `${date}T09:00:00+01:00`,
    ...fields,
  });
}

/** Six fertile eggs of Juno. */
export function buildClutch(date: LocalDate, fields: Partial<EggsEvent> = {}): EggsEvent {
  return buildEggs(juno, { occurredAt: `${date}T09:00:00+01:00`, ...fields });
}
