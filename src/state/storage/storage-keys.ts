export const SETTINGS_KEY = "settings";
export const TERRARIUMS_KEY = "terrariums";
export const ANIMALS_KEY = "animals";
export const BREEDING_EVENTS_KEY = "events/breeding";
export const JOURNAL_KEY = "journal";

export function getCareEventsKey(animalId: string): string {
  return `events/${animalId}`;
}
