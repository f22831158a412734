import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/components/shell/app-providers";
import type { Services } from "@/services/services";

const routeContext = require.context("./app");

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
