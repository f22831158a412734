import type { WidgetSnapshot } from "@/services/widget-publisher";

export function createFakeWidgetPublisher() {
  const snapshots: WidgetSnapshot[] = [];
  return { snapshots, publish: async (snapshot: WidgetSnapshot) => void snapshots.push(snapshot) };
}
