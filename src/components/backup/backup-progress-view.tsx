import { useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator, View } from "react-native";

import type { BackupProgress } from "@/backup/backup-progress";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { BackupOperation } from "@/hooks/backup/use-backup-overlay";
import { useThemeColors } from "@/hooks/use-theme";
import { t } from "@/i18n";

type BackupProgressViewProps = { operation: BackupOperation; progress: BackupProgress };

export function BackupProgressView({ operation, progress }: BackupProgressViewProps) {
  const colors = useThemeColors();
  const title = t(`backup.${operation}.progressTitle`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <EmptyState illustration={{ icon: operation }} title={title} message={t("backup.keepOpen")}>
      <View className="w-64 max-w-full gap-3 pt-2">
        <ProgressBar label={title} fraction={progress.fraction} />
        <View className="flex-row items-center justify-center gap-2">
          {/* The platform animates it, so it keeps turning while JavaScript is busy. */}
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="captionStrong" tone="secondary" className="shrink">
            {t(`backup.step.${progress.step}`)}
          </Text>
        </View>
      </View>
    </EmptyState>
  );
}
