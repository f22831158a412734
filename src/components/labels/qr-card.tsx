import type { Ref } from "react";
import { View, type ViewInstance } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Text } from "@/components/ui/text";
import { palette } from "@/constants/theme";
import { createRecordLink } from "@/domain/record-link";
import { useIsLargeText } from "@/hooks/use-theme";
import { t } from "@/i18n";
import type { RecordLabel } from "@/report/label-html";

const CODE_SIZE = 280;
/** At least 4 of the code's 33 modules. */
const QUIET_ZONE = CODE_SIZE / 8;
const CARD_COLOR = "#FFFFFF";

/** Dark on white in both color schemes, as scanners expect. `ref` is the view to capture. */
export function QrCard({ label, ref }: { label: RecordLabel; ref: Ref<ViewInstance> }) {
  const isLargeText = useIsLargeText();
  return (
    <View className="overflow-hidden rounded-sheet border border-border">
      <View ref={ref} collapsable={false} style={{ width: CODE_SIZE, backgroundColor: CARD_COLOR }}>
        <View
          accessible
          role="img"
          aria-label={t("labels.qr.codeDescription", { name: label.name })}
        >
          <QRCode
            value={createRecordLink(label)}
            size={CODE_SIZE}
            quietZone={QUIET_ZONE}
            backgroundColor={CARD_COLOR}
          />
        </View>
        <View className="gap-1 px-5 pb-6">
          <Text
            variant={isLargeText ? "subtitle" : "title"}
            className="text-center"
            style={{ color: palette.light.primary }}
          >
            {label.name}
          </Text>
          {label.caption ? (
            <Text
              numberOfLines={3}
              className="text-center"
              style={{ color: palette.light.secondary }}
            >
              {label.caption}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}
