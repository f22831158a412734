import { observablePrimitive, type ObservablePrimitive } from "@legendapp/state";

import { MINUTE_MS } from "@/domain/dates";
import type { Device, Unsubscribe } from "@/services/device";

export type Clock = {
  /** Epoch milliseconds, updated every minute and on foreground. */
  now$: ObservablePrimitive<number>;
  start(): Unsubscribe;
};

export function createClock(device: Device): Clock {
  const now$ = observablePrimitive(Date.now());
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime(): void {
    const now = Date.now();
    now$.set(now);
    clearTimeout(timer);
    // 1 ms after the minute boundary, because a feeding is overdue at `now > nextFeedAt`.
    timer = setTimeout(updateTime, MINUTE_MS - ((now - 1) % MINUTE_MS));
  }

  function start(): Unsubscribe {
    updateTime();
    const unsubscribe = device.subscribeToForeground(updateTime);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  return { now$, start };
}
