import { toLocalDate } from "@/domain/dates";
import type { BreedingEvent } from "@/domain/event";
import { createStore } from "@/state/store";

import { launchApp } from "./app-driver";
import { atlas, juno, zeus } from "./breeding-builders";
import type { FakeServices } from "./fakes/fake-services";
import { seedServices } from "./seed-services";

/** Launches the app at `url` with `events`, by default in a collection of Juno, Atlas and Zeus. */
export async function launchBreeding(
  url: string,
  events: BreedingEvent[] = [],
  animals = [juno, atlas, zeus],
) {
  const services = seedServices({ savedAnimals: animals, savedEvents: events });
  await launchApp(services, url);
  return services;
}

export function readBreedingEvents(services: FakeServices) {
  return createStore(services).getCollection().breedingEvents;
}

/** Returns the local date of each pending reminder, soonest first. */
export function listReminderDates(services: FakeServices) {
  return services.reminders.listPending().map(({ fireAt }) => toLocalDate(new Date(fireAt)));
}
