import { router } from "expo-router";

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { HeroBar } from "@/components/ui/hero";
import { IconButton } from "@/components/ui/icon-button";
import type { Animal } from "@/domain/animal";
import { getFeedingStatus } from "@/domain/feeding-status";
import { useAnimalActions } from "@/hooks/animals/use-animal-actions";
import { useNow } from "@/hooks/use-now";
import { useSheet } from "@/hooks/use-sheet";
import { t } from "@/i18n";

export function AnimalToolbar({ animal, isCollapsed }: { animal: Animal; isCollapsed: boolean }) {
  const sheet = useSheet();
  const now = useNow();
  const { confirmDelete } = useAnimalActions(animal);
  const { kind } = getFeedingStatus(animal, now);

  const primaryActions: SheetAction[] = [
    {
      icon: "qrCode",
      label: t("animals.detail.qrCode"),
      onPress: () => router.navigate(`/animal/${animal.id}/qr`),
    },
    {
      icon: "pdf",
      label: t("animals.detail.exportPdf"),
      onPress: () => router.navigate(`/animal/${animal.id}/export`),
    },
    {
      icon: "edit",
      label: t("common.edit"),
      onPress: () => router.navigate(`/animal/${animal.id}/edit`),
    },
  ];
  const pauseAction: SheetAction = {
    icon: "pause",
    label: t(kind === "paused" ? "animals.detail.changePause" : "animals.detail.pause"),
    onPress: () => router.navigate(`/animal/${animal.id}/pause`),
  };
  const menuActions: SheetAction[] = [
    ...(isCollapsed ? primaryActions : []),
    ...(kind === "unscheduled" ? [] : [pauseAction]),
    {
      icon: "delete",
      label: t("animals.detail.delete"),
      isDestructive: true,
      onPress: confirmDelete,
    },
  ];

  return (
    <>
      <HeroBar title={animal.name} isCollapsed={isCollapsed}>
        {!isCollapsed &&
          primaryActions.map((action) => <IconButton key={action.icon} {...action} />)}
        <IconButton icon="more" label={t("common.more")} onPress={sheet.open} />
      </HeroBar>
      <ActionSheet controller={sheet} title={animal.name} actions={menuActions} />
    </>
  );
}
