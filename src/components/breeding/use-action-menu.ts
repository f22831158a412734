import { useState } from "react";

import type { SheetAction } from "@/components/ui/action-sheet";
import { useSheet } from "@/hooks/use-sheet";

export type OpenMenu = (title: string, actions: SheetAction[]) => void;

/** One `ActionSheet` for all rows of a list. Spread `sheetProps` into it. */
export function useActionMenu() {
  const controller = useSheet();
  const [content, setContent] = useState({ title: "", actions: [] as SheetAction[] });

  function openMenu(title: string, actions: SheetAction[]): void {
    setContent({ title, actions });
    controller.open();
  }

  return { openMenu, sheetProps: { controller, ...content } };
}
