import { useIsFocused } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { palette } from "@/constants/theme";
import { useCodeScan } from "@/hooks/labels/use-code-scan";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

const FRAME_SIZE = 220;
const FRAME_PATH =
  "M6 50V30A24 24 0 0 1 30 6H50M170 6H190A24 24 0 0 1 214 30V50M214 170V190A24 24 0 0 1 190 214H170M50 214H30A24 24 0 0 1 6 190V170";

/** The dark outline keeps the frame visible against a bright scene. */
function ScanFrame() {
  return (
    <Svg aria-hidden width={FRAME_SIZE} height={FRAME_SIZE} fill="none" strokeLinecap="round">
      <Path d={FRAME_PATH} stroke={palette.dark.background} strokeOpacity={0.4} strokeWidth={9} />
      <Path d={FRAME_PATH} stroke={palette.light.panel} strokeWidth={5} />
    </Svg>
  );
}

export function Viewfinder({ onCameraError }: { onCameraError(error: Error): void }) {
  const { CodeScanner } = useServices().views;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { status, handleScan } = useCodeScan();
  return (
    <>
      <View
        className="min-h-72 grow items-center justify-center overflow-hidden rounded-sheet"
        style={{ backgroundColor: palette.dark.background }}
      >
        {isFocused && (
          <CodeScanner isTorchOn={isTorchOn} onScan={handleScan} onError={onCameraError} />
        )}
        <View>
          <ScanFrame />
        </View>
        <View className="absolute bottom-3 right-3">
          <IconButton
            icon={isTorchOn ? "torchOff" : "torch"}
            label={isTorchOn ? t("labels.scan.torchOff") : t("labels.scan.torchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Banner
        icon={status === "ready" ? "scan" : "alert"}
        tone={status === "ready" ? "accent" : "danger"}
        title={t(`labels.scan.notice.${status}.title`)}
        message={t(`labels.scan.notice.${status}.message`)}
      />
    </>
  );
}
