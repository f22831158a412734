import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import type { TabDefinition } from "@/services/views";

const TABS: TabDefinition[] = [
  { routeName: "index", label: t("common.tabs.animals"), icon: "animal" },
  { routeName: "feeding", label: t("common.tabs.feeding"), icon: "feeding" },
  { routeName: "breeding", label: t("common.tabs.breeding"), icon: "eggs" },
  { routeName: "terrariums", label: t("common.tabs.terrariums"), icon: "terrarium" },
  { routeName: "settings", label: t("common.tabs.settings"), icon: "settings" },
];

export function MainTabs() {
  const { TabNavigator } = useServices().views;
  return <TabNavigator tabs={TABS} />;
}
