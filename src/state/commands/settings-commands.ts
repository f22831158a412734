import type { Settings } from "@/domain/settings";

import type { Store } from "../store";

export function updateSettings(store: Store, changes: Partial<Settings>): void {
  store.commitTransaction({ settings: { ...store.getCollection().settings, ...changes } });
}
