import { Banner } from "@/components/ui/banner";
import type { Animal } from "@/domain/animal";
import { toLocalDate } from "@/domain/dates";
import { getFeedingStatus } from "@/domain/feeding-status";
import { useAnimalActions } from "@/hooks/animals/use-animal-actions";
import { useNow } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";
import { describeFeedingStatus, describeRefusals } from "@/i18n/describe-feeding";

/** The pause and the run of refusals of an active animal. */
export function FeedingNotices({ animal }: { animal: Animal }) {
  const now = useNow();
  const formatter = useFormatter();
  const { resumeFeeding } = useAnimalActions(animal);
  if (animal.status !== "active") return null;

  const today = toLocalDate(now);
  const status = getFeedingStatus(animal, now);
  const refusalText = describeRefusals(animal, today, formatter);
  return (
    <>
      {status.kind === "paused" && (
        <Banner
          icon="pause"
          tone="accent"
          title={describeFeedingStatus(status, today, formatter)}
          message={t("animals.detail.pauseMessage")}
          action={{ label: t("animals.detail.resume"), onPress: resumeFeeding }}
        />
      )}
      {refusalText ? <Banner icon="refused" tone="warning" title={refusalText} /> : null}
    </>
  );
}
