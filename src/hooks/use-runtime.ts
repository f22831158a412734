import { createContext, use } from "react";

import type { Formatter } from "@/i18n/formatter";
import type { Runtime } from "@/state/runtime";
import type { Store } from "@/state/store";

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}

/** For commands. Render from the hooks in `use-collection`, which subscribe to changes. */
export function useStore(): Store {
  return useRuntime().store;
}

export function useFormatter(): Formatter {
  return useRuntime().formatter;
}
