import type { WidgetFeeding, WidgetSnapshot } from "@/services/widget-publisher";

export function createFakeWidgetPublisher() {
  const snapshots: WidgetSnapshot[] = [];
  const state = { shouldFail: false };
  return {
    snapshots,
    state,
    async publish(snapshot: WidgetSnapshot): Promise<void> {
      if (state.shouldFail) throw new Error("Widget storage is unavailable");
      snapshots.push(snapshot);
    },
    /** Returns what the widget shows at the current time. */
    getCurrentFeedings(): WidgetFeeding[] {
      const entry = snapshots.at(-1)?.timeline.findLast(({ startsAt }) => startsAt <= Date.now());
      return entry?.feedings ?? [];
    },
  };
}
