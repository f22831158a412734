import { router } from "expo-router";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/button";
import { EventTypeGrid } from "@/components/ui/event-type-grid";
import { EventBadge } from "@/components/ui/event-badge";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { Animal } from "@/domain/animal";
import type { EventType } from "@/domain/event";
import { useSheet } from "@/hooks/use-sheet";
import { t } from "@/i18n";

function EventTypeTile({ type, onPress }: { type: EventType; onPress(): void }) {
  const label = t(`common.eventType.${type}`);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="grow gap-3 rounded-panel border border-border bg-panel p-4 active:bg-input"
    >
      <EventBadge type={type} size={48} />
      <View>
        <Text variant="control">{label}</Text>
        <Text variant="caption" tone="secondary">
          {t(`timeline.typeHint.${type}`)}
        </Text>
      </View>
    </Pressable>
  );
}

/** Opens the sheet of event types. */
export function LogEventButton({ animal }: { animal: Animal }) {
  const sheet = useSheet();
  return (
    <>
      <Button
        label={t("timeline.logEvent")}
        icon="add"
        variant="tonal"
        className="grow"
        onPress={sheet.open}
      />
      <Sheet
        controller={sheet}
        title={t("timeline.logEvent")}
        subtitle={t("timeline.logEventQuestion", { name: animal.name })}
      >
        <EventTypeGrid
          renderTile={(type) => (
            <EventTypeTile
              key={type}
              type={type}
              onPress={() =>
                sheet.closeAndRun(() => router.navigate(`/animal/${animal.id}/log/${type}`))
              }
            />
          )}
        />
      </Sheet>
    </>
  );
}
