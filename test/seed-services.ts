import { DEFAULT_SETTINGS } from "@/domain/settings";
import { createStore } from "@/state/store";
import type { Transaction } from "@/state/transaction";

import { createFakeServices, type FakeServices } from "./fakes/fake-services";

/** Returns a phone that is past first launch, allows notifications and holds `records`. */
export function seedServices(records: Transaction = {}): FakeServices {
  const services = createFakeServices();
  services.permissions.statuses.notifications = "granted";
  createStore(services).commitTransaction({
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true },
    ...records,
  });
  return services;
}
