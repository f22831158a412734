import type { Animal } from "@/domain/animal";
import type { FeedingEvent } from "@/domain/event";
import { getAnimal } from "@/state/commands/get-animal";
import { createStore } from "@/state/store";

import { buildAnimal, buildFeeding } from "./builders";
import type { FakeServices } from "./fakes/fake-services";
import { seedServices } from "./seed-services";

/** Returns a phone with one animal and one feeding for each entry of `feedings`. */
export function seedAnimal(fields: Partial<Animal> = {}, ...feedings: Partial<FeedingEvent>[]) {
  const animal = buildAnimal(fields);
  const events = feedings.map((feeding) => buildFeeding(animal, feeding));
  const services = seedServices({ savedAnimals: [animal], savedEvents: events });
  const storedAnimal = getAnimal(createStore(services), animal.id);
  return { services, events, animal: storedAnimal, animalUrl: `/animal/${animal.id}` };
}

/** Reads the storage as the next launch would. */
export function loadAnimals(services: FakeServices) {
  return createStore(services).getCollection().animals;
}

export function loadCareEvents(services: FakeServices) {
  const store = createStore(services);
  return store.getCollection().animals.flatMap(({ id }) => store.getCareEvents(id));
}

export function listReminderTimes(services: FakeServices) {
  return services.reminders.listPending().map(({ fireAt }) => fireAt);
}
