import { View } from "react-native";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { Banner } from "@/components/ui/banner";
import { EventBadge } from "@/components/ui/event-badge";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { Animal } from "@/domain/animal";
import type { ExpectedDate } from "@/domain/breeding/expected-dates";
import { filterEventsByType, getEventDate } from "@/domain/event";
import { useExpectedDates } from "@/hooks/breeding/use-expected-dates";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeEggCounts, describePairings } from "@/i18n/describe-breeding";

import { createClutchActions, createLayActions } from "./breeding-actions";
import { useActionMenu } from "./use-action-menu";

type ExpectedDateCardProps = {
  expectedDate: ExpectedDate;
  description: string | undefined;
  onPress(): void;
};

function ExpectedDateCard({ expectedDate, description, onPress }: ExpectedDateCardProps) {
  const { kind, date } = expectedDate;
  const today = useToday();
  const formatter = useFormatter();
  const dateText = formatter.formatDate(date, today);
  const when = formatter.formatRelativeDate(date, today);
  const rowProps =
    date < today
      ? {
          title: t(`breeding.expected.${kind}.passed`),
          subtitle: t("breeding.expected.passedDate", { date: dateText, when }),
          trailing: <Icon name="chevron" tone="secondary" />,
        }
      : {
          title: t(`breeding.expected.${kind}.upcoming`),
          subtitle: description,
          value: dateText,
          valueCaption: when,
        };
  return (
    <View className="overflow-hidden rounded-panel border border-dashed border-accent bg-panel">
      <ListRow
        {...rowProps}
        leading={<EventBadge type="eggs" icon={kind === "lay" ? "eggs" : "hatch"} />}
        onPress={onPress}
      />
    </View>
  );
}

/** The open lay and hatch dates of `animal`. Each card opens a menu of its next steps. */
export function ExpectedDateList({ animal }: { animal: Animal }) {
  const { expectedDates, laySummary, layCancellation } = useExpectedDates(animal);
  const { openMenu, sheetProps } = useActionMenu();
  const today = useToday();
  const formatter = useFormatter();
  const isLayCancelled = layCancellation.isCancelled(animal.id);

  function getDescription({ kind, events }: ExpectedDate): string | undefined {
    if (kind === "lay") return laySummary && describePairings(laySummary);
    return filterEventsByType(events, "eggs").map(describeEggCounts).join(" + ");
  }

  function getActions({ kind, events }: ExpectedDate): SheetAction[] {
    const newestEvent = events.at(-1);
    if (kind === "lay" && newestEvent)
      return Object.values(createLayActions(animal.id, newestEvent, layCancellation));
    const clutches = filterEventsByType(events, "eggs");
    if (clutches.length === 1) return clutches.flatMap(createClutchActions);
    return clutches.flatMap((clutch, index) =>
      createClutchActions(clutch).map((action) => ({
        ...action,
        label: t("breeding.actions.forClutch", {
          action: action.label,
          number: index + 1,
          date: formatter.formatDate(getEventDate(clutch), today),
        }),
      })),
    );
  }

  if (expectedDates.length === 0 && !isLayCancelled) return null;
  return (
    <View className="gap-2">
      {isLayCancelled && (
        <Banner
          icon="bellOff"
          tone="secondary"
          title={t("breeding.actions.cancelLay")}
          message={t("breeding.summary.layCancelled")}
          action={{
            label: t("breeding.actions.undo"),
            onPress: () => layCancellation.undoCancellation(animal.id),
          }}
        />
      )}
      {expectedDates.map((expectedDate) => (
        <ExpectedDateCard
          key={`${expectedDate.kind}/${expectedDate.date}`}
          expectedDate={expectedDate}
          description={getDescription(expectedDate)}
          onPress={() =>
            openMenu(t(`breeding.expected.${expectedDate.kind}.upcoming`), getActions(expectedDate))
          }
        />
      ))}
      <ActionSheet {...sheetProps} />
    </View>
  );
}
