import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { AnimalAvatar } from "@/components/ui/record-image";
import { Text } from "@/components/ui/text";
import type { Animal } from "@/domain/animal";
import type { FeedingActions } from "@/hooks/feeding/use-feeding-list";
import { usePressCooldown } from "@/hooks/use-press-cooldown";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { useIsLargeText, useIsNarrowWindow } from "@/hooks/use-theme";
import { t } from "@/i18n";

import { describeDueAnimal, describeLoggedAnimal } from "./describe-due-row";

type DueRowProps = {
  animal: Animal;
  /** Present once the feeding is logged. */
  previousAnimal: Animal | undefined;
  isOverdue: boolean;
  actions: FeedingActions;
};

/** A due animal with Refused and Ate, or a logged one with Undo. */
export function DueRow({ animal, previousAnimal, isOverdue, actions }: DueRowProps) {
  const formatter = useFormatter();
  const today = useToday();
  const isStacked = useIsLargeText();
  const hasAvatar = !useIsNarrowWindow();
  const { isCoolingDown, runWithCooldown } = usePressCooldown();
  const { name } = animal;
  const { meal, timing, refusals } = previousAnimal
    ? describeLoggedAnimal(animal, previousAnimal, today, formatter)
    : describeDueAnimal(animal, isOverdue, today, formatter);
  const dueTone = isOverdue ? "danger" : "warning";
  const undoVariant = isStacked ? "tonal" : "link";
  const buttonProps = {
    isCompact: true,
    isDisabled: isCoolingDown,
    className: isStacked ? "flex-1" : "",
  };

  return (
    <View className="gap-1.5 px-3.5 py-2.5">
      <View className={isStacked ? "gap-2" : "flex-row items-center gap-1"}>
        <Pressable
          role="button"
          aria-label={[name, meal, timing, refusals].filter(Boolean).join(", ")}
          disabled={isCoolingDown}
          onPress={() =>
            previousAnimal ? actions.openLoggedFeeding(animal) : actions.openNewFeeding(animal)
          }
          className={`flex-row items-center gap-3 active:opacity-70 ${isStacked ? "" : "flex-1"}`}
        >
          {hasAvatar && <AnimalAvatar animal={animal} />}
          <View className="flex-1">
            {/* The padding equals the width of Refused, so the name wraps alike in both states. */}
            <Text
              variant="subtitle"
              numberOfLines={2}
              className={previousAnimal && !isStacked ? "pr-20" : ""}
            >
              {name}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {meal}
            </Text>
            <Text variant="captionStrong" tone={previousAnimal ? "accent" : dueTone}>
              {timing}
            </Text>
          </View>
        </Pressable>
        <View className="flex-row gap-1.5">
          {!previousAnimal && (
            <Button
              {...buttonProps}
              label={t("feeding.refused")}
              accessibilityLabel={t("feeding.tab.refusedLabel", { name })}
              variant="neutral"
              onPress={() => runWithCooldown(() => actions.logOutcome(animal, "refused"))}
            />
          )}
          {/* One button is both Ate and Undo, so that a screen reader keeps its focus. */}
          <Button
            {...buttonProps}
            label={t(previousAnimal ? "feeding.tab.undo" : "feeding.ate")}
            accessibilityLabel={t(
              previousAnimal ? "feeding.tab.undoLabel" : "feeding.tab.ateLabel",
              { name },
            )}
            variant={previousAnimal ? undoVariant : "primary"}
            onPress={() =>
              runWithCooldown(() =>
                previousAnimal ? actions.undo([previousAnimal]) : actions.logOutcome(animal, "ate"),
              )
            }
          />
        </View>
      </View>
      {refusals ? (
        <View aria-hidden className="flex-row">
          <Badge icon="refused" label={refusals} />
        </View>
      ) : null}
    </View>
  );
}
