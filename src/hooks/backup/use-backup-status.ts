import { useState } from "react";

import { toLocalDate } from "@/domain/dates";
import { useSettings } from "@/hooks/use-collection";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import { hasSetAsideValues } from "@/state/storage/set-aside";

export function useBackupStatus() {
  const { storage } = useServices();
  const { lastBackupAt } = useSettings();
  const { formatDate } = useFormatter();
  const today = useToday();
  // Only the recovery screen sets a value aside, and it unmounts every other screen.
  const [hasSetAsideData] = useState(() => hasSetAsideValues(storage));
  const lastExportText = lastBackupAt
    ? t("backup.export.last", { date: formatDate(toLocalDate(new Date(lastBackupAt)), today) })
    : t("backup.export.never");
  return { lastExportText, hasSetAsideData };
}
