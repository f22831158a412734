import { RowPanel, Section } from "@/components/ui/panel";
import { useBackupExport } from "@/hooks/backup/use-backup-export";
import { useBackupImport } from "@/hooks/backup/use-backup-import";
import { useBackupStatus } from "@/hooks/backup/use-backup-status";
import { useRawDataExport } from "@/hooks/backup/use-raw-data-export";
import { t } from "@/i18n";

import { BackupRow } from "./backup-row";

export function BackupSettings() {
  const { lastExportText, hasSetAsideData } = useBackupStatus();
  const exportBackup = useBackupExport();
  const importBackup = useBackupImport();
  const exportRawData = useRawDataExport();

  return (
    <Section title={t("backup.title")}>
      <RowPanel>
        <BackupRow
          icon="export"
          title={t("backup.export.action")}
          subtitle={lastExportText}
          onPress={exportBackup}
        />
        <BackupRow
          icon="import"
          title={t("backup.import.action")}
          subtitle={t("backup.import.hint")}
          onPress={importBackup}
        />
        {hasSetAsideData && (
          <BackupRow
            icon="archive"
            title={t("backup.rawData.action")}
            subtitle={t("backup.rawData.hint")}
            onPress={exportRawData}
          />
        )}
      </RowPanel>
    </Section>
  );
}
