import { useState } from "react";

import type { Animal } from "@/domain/animal";
import { t } from "@/i18n";
import { createFileName } from "@/report/file-name";
import { createHistoryDocument } from "@/report/history-document";
import { useServices } from "@/services/services-context";

import { showToast } from "../show-toast";
import { useAction } from "../use-action";
import { useAnimals, useSettings } from "../use-collection";
import { useToday } from "../use-now";
import { useFormatter } from "../use-runtime";
import { useWeights } from "../weight/use-weights";
import type { HistorySelection } from "./use-history-selection";

type ExportAction = "print" | "share";

export function useHistoryExport(animal: Animal, selection: HistorySelection) {
  const { device, photoStorage, printer, sharing } = useServices();
  const runAction = useAction();
  const formatter = useFormatter();
  const today = useToday();
  const animals = useAnimals();
  const weights = useWeights(animal.id);
  const { weightUnit } = useSettings();
  const [pendingAction, setPendingAction] = useState<ExportAction>();

  async function outputDocument(action: ExportAction): Promise<void> {
    const { events, range, types, includesNotes } = selection;
    const [fontDataUris, photoBase64] = await Promise.all([
      printer.loadFontDataUris(),
      animal.photoUri ? photoStorage.readBase64(animal.photoUri) : undefined,
    ]);
    const printDocument = createHistoryDocument({
      animal,
      animals,
      events,
      range,
      types,
      includesNotes,
      lastWeight: weights.at(-1),
      photoBase64,
      fontDataUris,
      formatter,
      weightUnit,
      regionCode: device.getLocale().regionCode,
      today,
    });
    if (action === "print") return printer.print(printDocument);
    const uri = await printer.createPdf(printDocument, createFileName(animal.name, "pdf"));
    return sharing.shareFile(uri, "pdf");
  }

  async function exportHistory(action: ExportAction): Promise<void> {
    setPendingAction(action);
    await runAction(
      () => outputDocument(action),
      () => showToast("error", t(`report.failed.${action}`), t("report.failedHint")),
    );
    setPendingAction(undefined);
  }

  return { pendingAction, exportHistory };
}
