import { useRef } from "react";
import { View, type ViewInstance } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Button } from "@/components/ui/button";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { StackScreen } from "@/components/ui/stack-screen";
import { Text } from "@/components/ui/text";
import { useLabelOutput } from "@/hooks/labels/use-label-output";
import { t } from "@/i18n";
import type { RecordLabel } from "@/report/label-html";

import { QrCard } from "./qr-card";

export function QrScreen(label: RecordLabel) {
  const cardRef = useRef<ViewInstance>(null);
  const { pendingOutput, startOutput } = useLabelOutput(label, cardRef);
  const buttons = (
    <AdaptiveRow>
      <Button
        label={t("labels.qr.share")}
        icon="share"
        variant="tonal"
        isBusy={pendingOutput === "share"}
        className="grow"
        onPress={() => startOutput("share")}
      />
      <Button
        label={t("labels.qr.print")}
        icon="print"
        isBusy={pendingOutput === "print"}
        className="grow"
        onPress={() => startOutput("print")}
      />
    </AdaptiveRow>
  );
  return (
    <StackScreen title={t("labels.qr.title")} footer={buttons}>
      <ScreenScrollView>
        <View className="grow items-center justify-center gap-5">
          <QrCard ref={cardRef} label={label} />
          <Text tone="secondary" className="max-w-72 text-center">
            {t("labels.qr.hint")}
          </Text>
        </View>
      </ScreenScrollView>
    </StackScreen>
  );
}
