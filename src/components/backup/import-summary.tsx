import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import type { ImportCounts } from "@/backup/import-backup";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowPanel } from "@/components/ui/panel";
import { t } from "@/i18n";
import { createFormatter } from "@/i18n/formatter";
import { useServices } from "@/services/services-context";

const ROWS = [
  { name: "animals", icon: "animal" },
  { name: "terrariums", icon: "terrarium" },
  { name: "events", icon: "calendar" },
  { name: "photos", icon: "library" },
] as const;

export function ImportSummary({ counts, onClose }: { counts: ImportCounts; onClose(): void }) {
  // The overlay is outside the runtime, which owns the shared formatter.
  const { formatNumber } = createFormatter(useServices().device.getLocale());
  const hasImported = ROWS.some(({ name }) => counts[name].imported > 0);
  const hasSkipped = ROWS.some(({ name }) => counts[name].skipped > 0);
  const title = t(hasImported ? "backup.summary.title" : "backup.summary.nothingNewTitle");
  const messageName = hasSkipped ? "someSkipped" : hasImported ? "allImported" : "emptyFile";
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <EmptyState
        illustration={{ icon: "check" }}
        title={title}
        message={t(`backup.summary.${messageName}`)}
      />
      <RowPanel>
        {ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`backup.summary.${name}`)}
            leading={<Icon name={icon} tone="accent" />}
            value={t("backup.summary.imported", { amount: formatNumber(counts[name].imported) })}
            valueCaption={t("backup.summary.skipped", {
              amount: formatNumber(counts[name].skipped),
            })}
            hasDivider
          />
        ))}
      </RowPanel>
      <Button label={t("common.done")} className="mt-3" onPress={onClose} />
    </>
  );
}
