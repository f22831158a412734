import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

/** Returns a function that asks before a deletion, and resolves with whether to go ahead. */
export function useConfirmDeletion() {
  const { dialogs } = useServices();
  return function confirmDeletion(
    title: string,
    message: string,
    confirmLabel: string = t("common.delete"),
  ): Promise<boolean> {
    return dialogs.showDialog({
      title,
      message,
      confirmLabel,
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
  };
}
