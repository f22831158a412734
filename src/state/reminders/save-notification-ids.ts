import type { Reminder } from "@/domain/reminder";

import type { Store } from "../store";

/** Stores on each animal the id of its feeding reminder in `scheduled`. Commits only changes. */
export function saveNotificationIds(store: Store, scheduled: readonly Reminder[]): void {
  const notificationIdsByAnimalId = new Map<string, string>();
  for (const { id, kind, animalIds } of scheduled) {
    if (kind !== "feeding") continue;
    for (const animalId of animalIds) notificationIdsByAnimalId.set(animalId, id);
  }
  const savedAnimals = store
    .getCollection()
    .animals.filter(
      ({ id, notificationId }) => notificationId !== notificationIdsByAnimalId.get(id),
    )
    .map((animal) => ({ ...animal, notificationId: notificationIdsByAnimalId.get(animal.id) }));
  if (savedAnimals.length > 0) store.commitTransaction({ savedAnimals });
}
