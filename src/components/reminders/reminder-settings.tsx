import { View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Button } from "@/components/ui/button";
import { DateTimePill } from "@/components/ui/date-time-pill";
import { PanelRow, RowPanel, Section } from "@/components/ui/panel";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { useReminderSettings } from "@/hooks/reminders/use-reminder-settings";
import { t } from "@/i18n";

import { ReminderStatusRows } from "./reminder-status-rows";

export function ReminderSettings() {
  const { settings, changeSettings, sendTestReminder } = useReminderSettings();
  return (
    <Section title={t("reminders.settings.title")}>
      <RowPanel>
        <PanelRow>
          <AdaptiveRow>
            <View className="shrink grow py-1">
              <Text>{t("reminders.settings.defaultFeedTime")}</Text>
              <Text variant="caption" tone="secondary">
                {t("reminders.settings.defaultFeedTimeHint")}
              </Text>
            </View>
            <View className="flex-row">
              <DateTimePill
                mode="time"
                label={t("reminders.settings.defaultFeedTime")}
                value={settings.defaultFeedTime}
                onChange={(defaultFeedTime) => changeSettings({ defaultFeedTime })}
              />
            </View>
          </AdaptiveRow>
        </PanelRow>
        <SwitchRow
          label={t("reminders.settings.breeding")}
          description={t("reminders.settings.breedingHint")}
          value={settings.breedingRemindersOn}
          onChange={(breedingRemindersOn) => changeSettings({ breedingRemindersOn })}
        />
      </RowPanel>
      <RowPanel>
        <ReminderStatusRows />
        <PanelRow className="py-3">
          <Button
            label={t("reminders.settings.sendTest")}
            variant="tonal"
            icon="bell"
            onPress={sendTestReminder}
          />
        </PanelRow>
      </RowPanel>
    </Section>
  );
}
