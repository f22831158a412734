import { useValue } from "@legendapp/state/react";

import { toLocalDate, type LocalDate } from "@/domain/dates";

import { useRuntime } from "./use-runtime";

/** Re-renders every minute. */
export function useNow(): Date {
  const { clock } = useRuntime();
  const now = useValue(clock.now$);
  return new Date(now);
}

/** Re-renders at midnight. */
export function useToday(): LocalDate {
  const { clock } = useRuntime();
  return useValue(() => toLocalDate(new Date(clock.now$.get())));
}
