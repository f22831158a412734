import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { BackupOverlayProvider } from "@/components/backup/backup-overlay-provider";
import { ToastHost } from "@/components/ui/toast-host";
import { RuntimeContext } from "@/hooks/use-runtime";
import type { Services } from "@/services/services";
import { ServicesContext, useServices } from "@/services/services-context";
import { createRuntime } from "@/state/runtime";

import { ErrorScreen } from "./error-screen";

function RuntimeProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => runtime.start(), [runtime]);
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

/** The boundary encloses the runtime, so a reset loads the stored data again. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <BackupOverlayProvider>
            <ErrorBoundary
              FallbackComponent={ErrorScreen}
              onError={(error) => services.logger.logError("Rendering failed", error)}
            >
              <RuntimeProvider>{children}</RuntimeProvider>
            </ErrorBoundary>
          </BackupOverlayProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
