import type { Formatter } from "@/i18n/formatter";
import type { Unsubscribe } from "@/services/device";
import { createWidgetSnapshot, selectWidgetAnimals } from "@/widget/widget-snapshot";

import type { Store } from "./store";

/**
 * Publishes a snapshot at launch and after each commit that changes what the widget shows.
 * A failed write is retried at the next commit or foreground.
 */
export function startWidgetSynchronizer(store: Store, formatter: Formatter): Unsubscribe {
  const { device, logger, widgetPublisher } = store.services;
  let publishedJson: string | undefined;

  async function synchronizeWidget(): Promise<void> {
    try {
      const animals = selectWidgetAnimals(store.getCollection().animals);
      const json = JSON.stringify(animals);
      if (json === publishedJson) return;
      publishedJson = json;
      await widgetPublisher.publish(createWidgetSnapshot(animals, new Date(), formatter));
    } catch (error) {
      publishedJson = undefined;
      logger.logError("Publishing the widget snapshot failed", error);
    }
  }

  void synchronizeWidget();
  const unsubscribeFromStore = store.subscribe(synchronizeWidget);
  const unsubscribeFromForeground = device.subscribeToForeground(synchronizeWidget);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromForeground();
  };
}
