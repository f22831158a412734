import { ActivityIndicator } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { StackScreen } from "@/components/ui/stack-screen";
import { useCameraStatus } from "@/hooks/labels/use-camera-status";
import { useAction } from "@/hooks/use-action";
import { useThemeColors } from "@/hooks/use-theme";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

import { Viewfinder } from "./viewfinder";

export function ScanScreen() {
  const colors = useThemeColors();
  const { device } = useServices();
  const runAction = useAction();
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
            <Button
              label={t("common.openSettings")}
              onPress={() => runAction(device.openSystemSettings)}
            />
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
