import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

import { showToast } from "./show-toast";
import { useAction } from "./use-action";

export function showSystemSettingsFailure(): void {
  showToast("error", t("common.systemSettingsFailed"), t("common.systemSettingsFailedHint"));
}

/** Returns the props of a button that opens the app's page in the system settings. */
export function useSystemSettingsAction() {
  const { device } = useServices();
  const runAction = useAction();
  return {
    label: t("common.openSettings"),
    onPress: () => runAction(device.openSystemSettings, showSystemSettingsFailure),
  };
}
