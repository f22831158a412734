/** One animal's feeding, as the widget shows it. */
export type WidgetFeeding = {
  name: string;
  /** The link that a tap opens. */
  url: string;
  /** Epoch milliseconds. */
  dueAt: number;
  /** "Today 18:00" or "Overdue since Fri". */
  dueText: string;
  isOverdue: boolean;
  /** `imageName` is a file in `assets/widget`, without its extension. */
  artwork: { imageName: string; from: string; to: string; silhouette: string };
};

/** What the widget shows from `startsAt`, in epoch milliseconds, until the next entry. */
export type WidgetEntry = { startsAt: number; feedings: WidgetFeeding[] };

/** Holds no null or undefined value, because iOS stores the timeline as a property list. */
export type WidgetSnapshot = {
  /** At most two animals, soonest feeding first. */
  animals: { id: string; name: string; nextFeedAt: string }[];
  /** Oldest first. The first entry starts when the snapshot is created. */
  timeline: WidgetEntry[];
};

export interface WidgetPublisher {
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
