import { StatusBar } from "expo-status-bar";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Artwork } from "@/components/ui/artwork";
import { Button } from "@/components/ui/button";
import { EventBadge } from "@/components/ui/event-badge";
import { Text } from "@/components/ui/text";
import { BRAND_ARTWORK_COLORS } from "@/constants/theme";
import { useBackupImport } from "@/hooks/backup/use-backup-import";
import { useAction } from "@/hooks/use-action";
import { useStore } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { updateSettings } from "@/state/commands/settings-commands";

const FEATURES = [
  { name: "reminders", type: "feeding", icon: "feeding" },
  { name: "breeding", type: "eggs", icon: "eggs" },
  { name: "privacy", type: "weight", icon: "lock" },
] as const;

export function WelcomeScreen() {
  const insets = useSafeAreaInsets();
  const store = useStore();
  const runAction = useAction();
  const importBackup = useBackupImport();

  return (
    <ScrollView className="flex-1 bg-background" contentContainerClassName="grow" bounces={false}>
      <StatusBar style="light" />
      <View className="grow" style={{ minHeight: insets.top + 220 }}>
        <Artwork
          colors={BRAND_ARTWORK_COLORS}
          groups={["tortoise"]}
          silhouetteSize={180}
          topInset={insets.top}
        />
      </View>
      <View
        className="-mt-7 gap-3 rounded-t-sheet bg-background px-6 pt-6"
        style={{ paddingBottom: insets.bottom + 24 }}
      >
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
          {t("common.appName")}
        </Text>
        {FEATURES.map(({ name, type, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <EventBadge type={type} icon={icon} />
            <Text className="flex-1">{t(`backup.welcome.${name}`)}</Text>
          </View>
        ))}
        <Button
          label={t("backup.welcome.startEmpty")}
          className="mt-8"
          onPress={() => runAction(() => updateSettings(store, { onboardingDone: true }))}
        />
        <Button label={t("backup.welcome.importFile")} variant="tonal" onPress={importBackup} />
      </View>
    </ScrollView>
  );
}
