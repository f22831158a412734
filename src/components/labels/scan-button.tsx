import { router } from "expo-router";

import { IconButton } from "@/components/ui/icon-button";
import { t } from "@/i18n";

export function ScanButton() {
  return (
    <IconButton
      icon="scan"
      label={t("labels.scan.action")}
      onPress={() => router.navigate("/scan")}
    />
  );
}
