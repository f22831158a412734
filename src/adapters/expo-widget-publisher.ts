import type { WidgetPublisher } from "@/services/widget-publisher";
import { writeTimeline } from "@/widget/feeding-widget";

export function createExpoWidgetPublisher(): WidgetPublisher {
  return { publish: async ({ timeline }) => writeTimeline(timeline) };
}
