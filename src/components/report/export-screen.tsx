import { ListRow } from "@/components/ui/list-row";
import { Panel, RowPanel } from "@/components/ui/panel";
import { AnimalAvatar } from "@/components/ui/record-image";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { StackScreen } from "@/components/ui/stack-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import type { Animal } from "@/domain/animal";
import { useHistorySelection } from "@/hooks/report/use-history-selection";
import { t } from "@/i18n";

import { ExportFooter } from "./export-footer";
import { PeriodSection } from "./period-section";
import { TypeSection } from "./type-section";

export function ExportScreen({ animal }: { animal: Animal }) {
  const selection = useHistorySelection(animal.id);
  return (
    <StackScreen
      title={t("report.title")}
      footer={<ExportFooter animal={animal} selection={selection} />}
    >
      <ScreenScrollView>
        <Panel>
          <ListRow
            leading={<AnimalAvatar animal={animal} />}
            title={animal.name}
            titleVariant="subtitle"
            subtitle={t("report.intro")}
          />
        </Panel>
        <PeriodSection selection={selection} />
        <TypeSection selection={selection} />
        <RowPanel>
          <SwitchRow
            label={t("report.includeNotes")}
            description={t("report.includeNotesHint")}
            value={selection.includesNotes}
            onChange={selection.setIncludesNotes}
          />
        </RowPanel>
      </ScreenScrollView>
    </StackScreen>
  );
}
