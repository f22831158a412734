import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { Text } from "@/components/ui/text";
import type { Animal } from "@/domain/animal";
import { useHistoryExport } from "@/hooks/report/use-history-export";
import type { HistorySelection } from "@/hooks/report/use-history-selection";
import { useFormatter } from "@/hooks/use-runtime";
import { useIsLargeText } from "@/hooks/use-theme";
import { t } from "@/i18n";
import { describeEntryCount } from "@/i18n/describe-entry-count";

type ExportFooterProps = { animal: Animal; selection: HistorySelection };

export function ExportFooter({ animal, selection }: ExportFooterProps) {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const { pendingAction, exportHistory } = useHistoryExport(animal, selection);
  const eventCount = selection.events.length;
  // At large text sizes, the banner and two disabled buttons would cover half of the screen.
  const showsButtons = !isLargeText || eventCount > 0;
  return (
    <>
      <View aria-live="polite">
        {eventCount === 0 ? (
          <Banner
            icon="info"
            tone="warning"
            title={t("report.nothing")}
            message={t(
              selection.hasHistory ? "report.nothingSelectedHint" : "report.nothingLoggedHint",
            )}
          />
        ) : (
          <Text variant="captionStrong" tone="secondary" className="text-center">
            {t("report.selectionSummary", { entries: describeEntryCount(eventCount, formatter) })}
          </Text>
        )}
      </View>
      {showsButtons && (
        <Columns>
          <Button
            label={t("report.print")}
            icon="print"
            variant="tonal"
            isBusy={pendingAction === "print"}
            isDisabled={eventCount === 0 || pendingAction === "share"}
            onPress={() => void exportHistory("print")}
          />
          <Button
            label={t("report.share")}
            icon="share"
            isBusy={pendingAction === "share"}
            isDisabled={eventCount === 0 || pendingAction === "print"}
            onPress={() => void exportHistory("share")}
          />
        </Columns>
      )}
    </>
  );
}
