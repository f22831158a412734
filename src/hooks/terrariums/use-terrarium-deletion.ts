import type { Terrarium } from "@/domain/terrarium";
import { t } from "@/i18n";
import { useServices } from "@/services/services-context";
import { deleteTerrarium } from "@/state/commands/terrarium-commands";

import { goBack } from "../navigation";
import { useAction } from "../use-action";
import { useStore } from "../use-runtime";
import { useConfirmDeletion } from "../use-confirm-deletion";

/** Returns a function that refuses an occupied terrarium, and deletes an empty one after asking. */
export function useTerrariumDeletion(terrarium: Terrarium, occupantCount: number) {
  const store = useStore();
  const { dialogs } = useServices();
  const confirmDeletion = useConfirmDeletion();
  const runAction = useAction();
  const { name } = terrarium;

  return async function requestDeletion(): Promise<void> {
    if (occupantCount > 0) {
      await dialogs.showDialog({
        title: t("terrariums.deletion.blockedTitle"),
        message: t("terrariums.deletion.blockedMessage", { name, count: occupantCount }),
        confirmLabel: t("common.ok"),
      });
      return;
    }
    const isConfirmed = await confirmDeletion(
      t("terrariums.deletion.title", { name }),
      t("terrariums.deletion.message"),
    );
    if (isConfirmed && (await runAction(() => deleteTerrarium(store, terrarium)))) goBack();
  };
}
