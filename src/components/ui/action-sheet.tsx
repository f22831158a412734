import type { IconName } from "@/constants/icons";
import type { SheetController } from "@/hooks/use-sheet";

import { Icon } from "./icon";
import { ListRow } from "./list-row";
import { RowPanel } from "./panel";
import { Sheet } from "./sheet";

export type SheetAction = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
};

type ActionSheetProps = {
  controller: SheetController;
  title: string;
  actions: readonly SheetAction[];
};

export function ActionSheet({ controller, title, actions }: ActionSheetProps) {
  return (
    <Sheet controller={controller} title={title}>
      <RowPanel>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleTone={isDestructive ? "danger" : "primary"}
            leading={<Icon name={icon} tone={isDestructive ? "danger" : "accent"} />}
            hasDivider
            onPress={() => controller.closeAndRun(onPress)}
          />
        ))}
      </RowPanel>
    </Sheet>
  );
}
