import { View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Panel } from "@/components/ui/panel";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { Animal } from "@/domain/animal";
import type { FeedingList } from "@/domain/feeding-list";
import type { FeedingActions } from "@/hooks/feeding/use-feeding-list";
import { usePressCooldown } from "@/hooks/use-press-cooldown";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";

type ProgressCardProps = {
  list: FeedingList;
  batchAnimals: readonly Animal[];
  actions: FeedingActions;
};

function describeProgress({ remainingCount, loggedCount }: FeedingList): string {
  if (remainingCount > 0) return t("feeding.tab.remaining", { count: remainingCount });
  return t(loggedCount > 0 ? "feeding.tab.allDone" : "feeding.tab.nothingDue");
}

function NextAnimalLine({ animal }: { animal: Animal | undefined }) {
  const formatter = useFormatter();
  const today = useToday();
  if (!animal?.nextFeedDate) return null;
  return (
    <View className="min-h-12 flex-row items-center gap-2.5">
      <Icon name="calendar" tone="accent" />
      <Text tone="secondary" numberOfLines={2} className="flex-1">
        {t("feeding.tab.upNext", {
          name: animal.name,
          when: formatter.formatRelativeDate(animal.nextFeedDate, today),
        })}
      </Text>
    </View>
  );
}

/** Each variant is as high as a button, so that the rows below the card do not move. */
function ProgressFooter({ list, batchAnimals, actions }: ProgressCardProps) {
  const { isCoolingDown, runWithCooldown } = usePressCooldown();
  if (list.remainingCount > 0) {
    return (
      <Button
        label={t("feeding.tab.markRest")}
        icon="checkAll"
        variant="tonal"
        isDisabled={isCoolingDown}
        onPress={() => runWithCooldown(actions.logRemaining)}
      />
    );
  }
  if (batchAnimals.length === 0) return <NextAnimalLine animal={list.nextAnimal} />;
  return (
    <Button
      label={t("feeding.tab.undoRest", { count: batchAnimals.length })}
      icon="undo"
      variant="neutral"
      isDisabled={isCoolingDown}
      onPress={() => runWithCooldown(() => actions.undo(batchAnimals))}
    />
  );
}

export function ProgressCard({ list, batchAnimals, actions }: ProgressCardProps) {
  const { loggedCount, remainingCount } = list;
  const totalCount = loggedCount + remainingCount;
  return (
    <Panel className="gap-2.5 p-4">
      <AdaptiveRow accessible aria-live="polite">
        <Text variant="subtitle" className="shrink">
          {describeProgress(list)}
        </Text>
        {totalCount > 0 && (
          <Text variant="data" tone="secondary">
            {t("feeding.tab.progress", { loggedCount, totalCount })}
          </Text>
        )}
      </AdaptiveRow>
      {totalCount > 0 && (
        <ProgressBar label={t("feeding.tab.progressLabel")} fraction={loggedCount / totalCount} />
      )}
      <ProgressFooter list={list} batchAnimals={batchAnimals} actions={actions} />
    </Panel>
  );
}
