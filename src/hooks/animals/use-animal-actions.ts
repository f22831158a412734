import type { Animal } from "@/domain/animal";
import { planBreedingRemoval } from "@/domain/breeding/animal-removal";
import { getEventDate } from "@/domain/event";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import { deleteAnimal } from "@/state/commands/delete-animal";
import { setFeedingPause } from "@/state/commands/feeding-commands";

import { goBack } from "../navigation";
import { useAction } from "../use-action";
import { useFormatter, useStore } from "../use-runtime";

export function useAnimalActions({ id, name }: Animal) {
  const store = useStore();
  const formatter = useFormatter();
  const runAction = useAction();
  const { dialogs } = useServices();

  async function confirmDelete(): Promise<void> {
    const clutchWarnings = planBreedingRemoval(store.getCollection(), id).openClutches.map(
      (clutch) =>
        t("animals.detail.deleteClutch", { date: formatter.formatFullDate(getEventDate(clutch)) }),
    );
    const isConfirmed = await dialogs.showDialog({
      title: t("animals.detail.deleteTitle", { name }),
      message: [t("animals.detail.deleteMessage"), ...clutchWarnings].join("\n\n"),
      confirmLabel: t("common.delete"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteAnimal(store, id)))) goBack();
  }

  return {
    confirmDelete,
    resumeFeeding: () => runAction(() => setFeedingPause(store, id, undefined)),
  };
}
