import { useState, type RefObject } from "react";
import type { ViewInstance } from "react-native";

import { t } from "@/i18n";
import { createFileName } from "@/report/file-name";
import { createLabelHtml, LABEL_PAGE_MARGIN, type RecordLabel } from "@/report/label-html";
import { getPageSize } from "@/report/page-size";
import { useServices } from "@/services/services-context";

import { showToast } from "../show-toast";
import { useAction } from "../use-action";

type LabelOutput = "share" | "print";

/** Shares the view of `cardRef` as an image, or prints `label`. */
export function useLabelOutput(label: RecordLabel, cardRef: RefObject<ViewInstance | null>) {
  const { device, printer, sharing } = useServices();
  const runAction = useAction();
  const [pendingOutput, setPendingOutput] = useState<LabelOutput>();

  async function shareImage(): Promise<void> {
    const uri = await sharing.captureView(cardRef, createFileName(label.name, "png"));
    await sharing.shareFile(uri, "png");
  }

  async function printLabel(): Promise<void> {
    await printer.print({
      html: await createLabelHtml(label, await printer.loadFontDataUris()),
      margin: LABEL_PAGE_MARGIN,
      ...getPageSize(device.getLocale().regionCode),
    });
  }

  async function startOutput(output: LabelOutput): Promise<void> {
    if (pendingOutput) return;
    setPendingOutput(output);
    await runAction(output === "share" ? shareImage : printLabel, () =>
      showToast("error", t(`labels.qr.${output}Failed`), t("labels.qr.failedHint")),
    );
    setPendingOutput(undefined);
  }

  return { pendingOutput, startOutput };
}
