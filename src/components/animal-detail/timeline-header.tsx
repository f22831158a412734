import { ScrollView, View } from "react-native";

import { ExpectedDateList } from "@/components/breeding/expected-date-list";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionLabel } from "@/components/ui/panel";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { WeightOverview } from "@/components/weight/weight-overview";
import type { Animal } from "@/domain/animal";
import type { Timeline } from "@/hooks/animals/use-timeline";
import { t } from "@/i18n";

const TAB_OPTIONS = [
  { value: "timeline", label: t("timeline.tabs.timeline") },
  { value: "weight", label: t("timeline.tabs.weight") },
] as const;

function TypeFilter({ timeline }: { timeline: Timeline }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-1"
      contentContainerClassName="gap-2 px-4"
    >
      <Chip
        label={t("timeline.allTypes")}
        isSelected={!timeline.type}
        onPress={() => timeline.setType(undefined)}
      />
      {timeline.typeOptions.map((type) => (
        <Chip
          key={type}
          label={t(`common.eventType.${type}`)}
          isSelected={type === timeline.type}
          onPress={() => timeline.setType(type)}
        />
      ))}
    </ScrollView>
  );
}

/** Everything between the animal's header and the first row of the list. */
export function TimelineHeader({ animal, timeline }: { animal: Animal; timeline: Timeline }) {
  const hasItems = timeline.items.length > 0;
  return (
    <View className="gap-3 px-4">
      <SegmentedControl
        label={t("timeline.tabs.label")}
        options={TAB_OPTIONS}
        value={timeline.tab}
        onChange={(tab) => timeline.setTab(tab)}
      />
      {timeline.tab === "weight" ? (
        <>
          <WeightOverview animal={animal} />
          {hasItems && <SectionLabel title={t("timeline.entries")} className="pb-2.5 pt-2" />}
        </>
      ) : (
        <>
          <ExpectedDateList animal={animal} />
          {timeline.typeOptions.length > 1 && <TypeFilter timeline={timeline} />}
          {!hasItems && (
            <EmptyState
              illustration={{ icon: "calendar" }}
              title={t("timeline.emptyTitle")}
              message={t("timeline.emptyMessage")}
            />
          )}
        </>
      )}
    </View>
  );
}
