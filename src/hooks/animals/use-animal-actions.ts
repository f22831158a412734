import type { Animal } from "@/domain/animal";
import { planBreedingRemoval } from "@/domain/breeding/animal-removal";
import { getEventDate } from "@/domain/event";
import { t } from "@/i18n";
import { deleteAnimal } from "@/state/commands/delete-animal";
import { setFeedingPause } from "@/state/commands/feeding-commands";

import { goBack } from "../navigation";
import { useAction } from "../use-action";
import { useFormatter, useStore } from "../use-runtime";
import { useConfirmDeletion } from "../use-confirm-deletion";

export function useAnimalActions({ id, name }: Animal) {
  const store = useStore();
  const formatter = useFormatter();
  const runAction = useAction();
  const confirmDeletion = useConfirmDeletion();

  async function confirmDelete(): Promise<void> {
    const clutchWarnings = planBreedingRemoval(store.getCollection(), id).openClutches.map(
      (clutch) =>
        t("animals.detail.deleteClutch", { date: formatter.formatFullDate(getEventDate(clutch)) }),
    );
    const isConfirmed = await confirmDeletion(
      t("animals.detail.deleteTitle", { name }),
      [t("animals.detail.deleteMessage"), ...clutchWarnings].join("\n\n"),
    );
    if (isConfirmed && (await runAction(() => deleteAnimal(store, id)))) goBack();
  }

  return {
    confirmDelete,
    resumeFeeding: () => runAction(() => setFeedingPause(store, id, undefined)),
  };
}
