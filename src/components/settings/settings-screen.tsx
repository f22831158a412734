import { router } from "expo-router";

import { BackupSettings } from "@/components/backup/backup-settings";
import { ReminderSettings } from "@/components/reminders/reminder-settings";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Panel, Section } from "@/components/ui/panel";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { TabScreen, useTabBarInset } from "@/components/ui/tab-screen";
import { t } from "@/i18n";

import { UnitSettings } from "./unit-settings";

export function SettingsScreen() {
  const tabBarInset = useTabBarInset();
  return (
    <TabScreen title={t("common.tabs.settings")}>
      <ScreenScrollView bottomInset={tabBarInset}>
        <ReminderSettings />
        <UnitSettings />
        <BackupSettings />
        <Section title={t("settings.app")}>
          <Panel>
            <ListRow
              title={t("settings.about")}
              subtitle={t("settings.aboutHint")}
              leading={<Icon name="info" tone="accent" />}
              trailing={<Icon name="chevron" size={18} tone="secondary" />}
              onPress={() => router.navigate("/about")}
            />
          </Panel>
        </Section>
      </ScreenScrollView>
    </TabScreen>
  );
}
