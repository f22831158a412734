export type WidgetSnapshot = {
  /** At most two animals, soonest feeding first. */
  animals: { id: string; name: string; nextFeedAt: string }[];
};

export interface WidgetPublisher {
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
