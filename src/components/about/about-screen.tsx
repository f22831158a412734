import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { PanelRow, RowPanel, Section } from "@/components/ui/panel";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { StackScreen } from "@/components/ui/stack-screen";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

import { AppMark } from "./app-mark";

const PRIVACY_TOPICS = [
  { key: "storage", icon: "lock" },
  { key: "camera", icon: "camera" },
  { key: "backup", icon: "archive" },
] as const;
const CREDIT_KEYS = ["silhouettes", "solway", "spaceMono", "symbols"] as const;

/** Unlike `ListRow`, never truncates `text`. */
function StatementRow({ title, text, icon }: { title: string; text: string; icon?: IconName }) {
  return (
    <PanelRow accessible>
      <View className="flex-row gap-3 py-1">
        {icon && <Icon name={icon} tone="accent" />}
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone="secondary">
            {text}
          </Text>
        </View>
      </View>
    </PanelRow>
  );
}

export function AboutScreen() {
  const { device } = useServices();
  return (
    <StackScreen title={t("about.title")}>
      <ScreenScrollView>
        <View className="items-center gap-1 py-2">
          <AppMark />
          <Text role="heading" variant="headline" className="pt-2">
            {t("common.appName")}
          </Text>
          <Text tone="secondary" className="text-center">
            {t("about.tagline")}
          </Text>
          <Text variant="dataSmall" tone="secondary">
            {t("about.version", { version: device.getAppVersion() })}
          </Text>
        </View>
        <Section title={t("about.privacy.title")}>
          <RowPanel>
            {PRIVACY_TOPICS.map(({ key, icon }) => (
              <StatementRow
                key={key}
                icon={icon}
                title={t(`about.privacy.${key}Title`)}
                text={t(`about.privacy.${key}Text`)}
              />
            ))}
          </RowPanel>
        </Section>
        <Section title={t("about.credits.title")}>
          <RowPanel>
            {CREDIT_KEYS.map((key) => (
              <StatementRow
                key={key}
                title={t(`about.credits.${key}Title`)}
                text={t(`about.credits.${key}Text`)}
              />
            ))}
          </RowPanel>
        </Section>
      </ScreenScrollView>
    </StackScreen>
  );
}
