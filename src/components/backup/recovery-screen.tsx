import { getStoredContent } from "@/backup/diagnose-storage";
import { MessageScreen } from "@/components/shell/message-screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { RowPanel } from "@/components/ui/panel";
import { useRawDataExport } from "@/hooks/backup/use-raw-data-export";
import { useRecovery } from "@/hooks/backup/use-recovery";
import { t } from "@/i18n";
import type { StorageLoadError } from "@/state/storage/read-value";

import { BackupRow } from "./backup-row";

type RecoveryScreenProps = { error: StorageLoadError; onRestart(): void };

/** Rendered outside the router and the runtime. */
export function RecoveryScreen({ error, onRestart }: RecoveryScreenProps) {
  const { status, confirmSetAside, importBackup, continueWithoutBackup } = useRecovery(
    error.key,
    onRestart,
  );
  const exportRawData = useRawDataExport();

  if (status === "setAside") {
    return (
      // The key resets the scroll position.
      <MessageScreen key={status}>
        <EmptyState
          illustration={{ icon: "archive" }}
          title={t("backup.recovery.setAsideTitle")}
          message={t("backup.recovery.setAsideMessage")}
        />
        <Button label={t("backup.import.action")} icon="import" onPress={importBackup} />
        <Button
          label={t("backup.recovery.continue")}
          variant="tonal"
          onPress={continueWithoutBackup}
        />
      </MessageScreen>
    );
  }

  return (
    <MessageScreen>
      {status === "newerVersion" ? (
        <EmptyState
          illustration={{ icon: "info" }}
          title={t("backup.recovery.newerTitle")}
          message={t("backup.recovery.newerMessage")}
        />
      ) : (
        <EmptyState
          illustration={{ icon: "alert" }}
          title={t("backup.recovery.title")}
          message={t("backup.recovery.message", {
            cause: t(`backup.recovery.content.${getStoredContent(error.key)}`),
          })}
        />
      )}
      <RowPanel>
        <BackupRow
          icon="export"
          title={t("backup.rawData.action")}
          subtitle={t("backup.recovery.rawDataHint")}
          onPress={exportRawData}
        />
        {status === "damaged" && (
          <BackupRow
            icon="archive"
            title={t("backup.recovery.setAside")}
            subtitle={t("backup.recovery.setAsideHint")}
            onPress={confirmSetAside}
          />
        )}
      </RowPanel>
      <Button label={t("common.tryAgain")} className="mt-3" onPress={onRestart} />
    </MessageScreen>
  );
}
