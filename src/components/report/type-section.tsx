import { Pressable, View } from "react-native";

import { EventTypeGrid } from "@/components/ui/event-type-grid";
import { EventBadge } from "@/components/ui/event-badge";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import type { EventType } from "@/domain/event";
import type { HistorySelection } from "@/hooks/report/use-history-selection";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeEntryCount } from "@/i18n/describe-entry-count";

function TypeTile({ type, selection }: { type: EventType; selection: HistorySelection }) {
  const formatter = useFormatter();
  const isSelected = selection.types.includes(type);
  const label = t(`common.eventType.${type}`);
  const countText = describeEntryCount(selection.countsByType[type], formatter);
  return (
    <Pressable
      role="checkbox"
      aria-label={`${label}, ${countText}`}
      aria-checked={isSelected}
      onPress={() => selection.toggleType(type)}
      className={`min-h-14 grow flex-row items-center gap-2.5 rounded-panel border px-2.5 py-2 active:opacity-70 ${isSelected ? "border-accent bg-panel" : "border-border"}`}
    >
      <View className={isSelected ? "opacity-100" : "opacity-40"}>
        <EventBadge type={type} size={32} />
        {isSelected && (
          <View className="absolute -bottom-1 -right-1 rounded-full bg-accent p-0.5">
            <Icon name="check" size={12} tone="on-accent" />
          </View>
        )}
      </View>
      <View className="flex-1">
        <Text variant="captionStrong" tone={isSelected ? "primary" : "secondary"}>
          {label}
        </Text>
        <Text variant="caption" tone="secondary">
          {countText}
        </Text>
      </View>
    </Pressable>
  );
}

export function TypeSection({ selection }: { selection: HistorySelection }) {
  return (
    <Section title={t("report.types")}>
      <EventTypeGrid
        renderTile={(type) => <TypeTile key={type} type={type} selection={selection} />}
      />
    </Section>
  );
}
