import type { WidgetEntry } from "@/services/widget-publisher";

/** Replaces the content of the widget. Implemented by the `.ios` and `.android` modules. */
export function writeTimeline(timeline: WidgetEntry[]): void;
