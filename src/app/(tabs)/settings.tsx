import { SettingsScreen } from "@/components/settings/settings-screen";
import { PausableTab } from "@/components/shell/pausable-tab";

export default function SettingsRoute() {
  return (
    <PausableTab>
      <SettingsScreen />
    </PausableTab>
  );
}
