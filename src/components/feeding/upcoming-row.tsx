import { router } from "expo-router";

import { ListRow } from "@/components/ui/list-row";
import { AnimalAvatar } from "@/components/ui/record-image";
import type { Animal } from "@/domain/animal";
import { getFeedingStatus } from "@/domain/feeding-status";
import type { FeedingActions } from "@/hooks/feeding/use-feeding-list";
import { useNow, useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { describeFeedingStatus, describeMeal, describeRefusals } from "@/i18n/describe-feeding";

/** Opens the feeding form or, for a paused animal, the detail screen, which offers Resume. */
export function UpcomingRow({ animal, actions }: { animal: Animal; actions: FeedingActions }) {
  const formatter = useFormatter();
  const today = useToday();
  const status = getFeedingStatus(animal, useNow());
  const isPaused = status.kind === "paused";
  const subtitle = isPaused
    ? describeFeedingStatus(status, today, formatter)
    : (describeRefusals(animal, today, formatter) ?? describeMeal(animal.lastMeal, formatter));

  return (
    <ListRow
      title={animal.name}
      titleVariant="subtitle"
      subtitle={subtitle ?? animal.species}
      value={formatter.formatTime(animal.feedTime)}
      valueCaption={animal.nextFeedDate && formatter.formatDay(animal.nextFeedDate, today)}
      leading={<AnimalAvatar animal={animal} />}
      onPress={() =>
        isPaused ? router.navigate(`/animal/${animal.id}`) : actions.openNewFeeding(animal)
      }
    />
  );
}
