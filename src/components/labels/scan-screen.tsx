import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { StackScreen } from "@/components/ui/stack-screen";
import { useCameraStatus } from "@/hooks/labels/use-camera-status";
import { useSystemSettingsAction } from "@/hooks/use-system-settings";
import { useThemeColors } from "@/hooks/use-theme";
import { t } from "@/i18n";

import { Viewfinder } from "./viewfinder";

export function ScanScreen() {
  const colors = useThemeColors();
  const systemSettingsAction = useSystemSettingsAction();
  const { status, handleCameraError, restartCamera } = useCameraStatus();
  return (
    <StackScreen title={t("labels.scan.title")}>
      <ScreenScrollView>
        {status === "starting" && (
          <ActivityIndicator aria-hidden color={colors.accent} className="grow" />
        )}
        {status === "ready" && <Viewfinder onCameraError={handleCameraError} />}
        {status === "denied" && (
          <EmptyState
            illustration={{ icon: "camera" }}
            title={t("labels.scan.deniedTitle")}
            message={t("labels.scan.deniedMessage")}
          >
            <Button {...systemSettingsAction} />
          </EmptyState>
        )}
        {status === "failed" && (
          <EmptyState
            illustration={{ icon: "alert" }}
            title={t("labels.scan.failedTitle")}
            message={t("labels.scan.failedMessage")}
          >
            <Button label={t("common.tryAgain")} onPress={restartCamera} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
