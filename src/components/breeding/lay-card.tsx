import { View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { Panel } from "@/components/ui/panel";
import { AnimalAvatar } from "@/components/ui/record-image";
import { Text } from "@/components/ui/text";
import type { LaySummary } from "@/domain/breeding/breeding-overview";
import { getEventDate } from "@/domain/event";
import type { LayCancellation } from "@/hooks/breeding/use-lay-cancellation";
import { useToday } from "@/hooks/use-now";
import { usePressCooldown } from "@/hooks/use-press-cooldown";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeDates, describePairings } from "@/i18n/describe-breeding";

import { createLayActions, createOpenAnimalAction } from "./breeding-actions";
import { CardButton } from "./card-button";
import type { OpenMenu } from "./use-action-menu";

type LayCardProps = { summary: LaySummary; layCancellation: LayCancellation; openMenu: OpenMenu };

/** A mother in "Expecting eggs", or in "Paired" while she has no date. */
export function LayCard({ summary, layCancellation, openMenu }: LayCardProps) {
  const { mother, mainEvent } = summary;
  const [date, ...laterDates] = summary.dates;
  const today = useToday();
  const formatter = useFormatter();
  const actions = createLayActions(mother.id, mainEvent, layCancellation);
  const { isCoolingDown, runWithCooldown } = usePressCooldown();
  const rowProps = {
    title: mother.name,
    titleVariant: "subtitle" as const,
    leading: <AnimalAvatar animal={mother} />,
  };
  const undoAction = {
    label: t("breeding.actions.undo"),
    onPress: () => runWithCooldown(() => layCancellation.undoCancellation(mother.id)),
  };
  const cancelAction = {
    ...actions.cancelLay,
    onPress: () => runWithCooldown(actions.cancelLay.onPress),
  };

  // Both states have a row of buttons, so that the next card does not move under the finger.
  if (layCancellation.isCancelled(mother.id)) {
    return (
      <Panel>
        <ListRow {...rowProps} subtitle={t("breeding.actions.cancelLay")} />
        <CardButton
          action={undoAction}
          mother={mother}
          variant="neutral"
          isDisabled={isCoolingDown}
          className="mx-3.5 mb-3.5"
        />
      </Panel>
    );
  }

  return (
    <Panel>
      <ListRow
        {...rowProps}
        subtitle={describePairings(summary)}
        value={formatter.formatDate(date ?? getEventDate(mainEvent), today)}
        valueCaption={
          date ? formatter.formatRelativeDate(date, today) : t("breeding.summary.lastPaired")
        }
        onPress={() =>
          openMenu(mother.name, [...Object.values(actions), createOpenAnimalAction(mother)])
        }
      />
      {laterDates.length > 0 && (
        <Text variant="caption" tone="secondary" className="px-3.5 pb-3">
          {t("breeding.summary.alsoExpected", {
            dates: describeDates(laterDates, today, formatter),
          })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-2 px-3.5 pb-3.5">
        <CardButton
          action={date ? actions.logEggs : actions.editDate}
          mother={mother}
          variant="tonal"
          isDisabled={isCoolingDown}
          className="grow-[3]"
        />
        <CardButton
          action={cancelAction}
          isDisabled={isCoolingDown}
          mother={mother}
          variant="plain"
          className="grow"
        />
      </View>
    </Panel>
  );
}
