import { SplashScreen } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";

import { RecoveryScreen } from "@/components/backup/recovery-screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { t } from "@/i18n";
import { StorageLoadError } from "@/state/storage/read-value";

import { MessageScreen } from "./message-screen";

export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  // The router hides the splash screen, but it never mounts after a failure at launch.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <>
      <StatusBar style="auto" />
      {error instanceof StorageLoadError ? (
        <RecoveryScreen error={error} onRestart={() => resetErrorBoundary()} />
      ) : (
        <MessageScreen>
          <EmptyState
            illustration={{ icon: "alert" }}
            title={t("common.crash.title")}
            message={t("common.crash.message")}
          >
            <Button label={t("common.tryAgain")} onPress={resetErrorBoundary} />
          </EmptyState>
        </MessageScreen>
      )}
    </>
  );
}
