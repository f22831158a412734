import { t } from "@/i18n";

import type { BackupProblem, RecordLocation } from "./backup-errors";
import { BYTES_PER_MEGABYTE, MAX_BACKUP_MEGABYTES } from "./backup-format";

const MAX_EXCERPT_LENGTH = 40;

function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

function describeLocation(location: RecordLocation | undefined): string {
  if (!location) return t("backup.location.file");
  const record = t(`backup.location.${location.listName}`, { position: location.index + 1 });
  return location.name ? `${record} (${truncateText(location.name)})` : record;
}

/** Returns the `size` and `limit` parameters of a text about `byteCount`, in megabytes. */
export function getSizeParameters(byteCount: number) {
  return { size: Math.ceil(byteCount / BYTES_PER_MEGABYTE), limit: MAX_BACKUP_MEGABYTES };
}

/** Returns the line below "File not recognised". */
export function describeProblem(problem: BackupProblem): string {
  switch (problem.kind) {
    case "tooLarge":
      return t("backup.problem.tooLarge", getSizeParameters(problem.byteCount));
    case "invalidPhoto":
      return t("backup.problem.invalidPhoto", { id: truncateText(problem.id) });
    case "invalidField": {
      const parameters = { record: describeLocation(problem.location), field: problem.field };
      if (problem.value === undefined) return t("backup.problem.missingField", parameters);
      const value = truncateText(JSON.stringify(problem.value));
      return t("backup.problem.invalidField", { ...parameters, value });
    }
    default:
      return "location" in problem
        ? t(`backup.problem.${problem.kind}`, { record: describeLocation(problem.location) })
        : t(`backup.problem.${problem.kind}`);
  }
}
