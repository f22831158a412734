import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { IconName } from "@/constants/icons";

type BackupRowProps = { icon: IconName; title: string; subtitle: string; onPress(): void };

/** An action inside a `RowPanel`. */
export function BackupRow({ icon, ...rowProps }: BackupRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<Icon name={icon} tone="accent" />}
      trailing={<Icon name="chevron" size={18} tone="secondary" />}
      hasDivider
    />
  );
}
