import type { DialogRequest } from "@/services/dialogs";

export function createFakeDialogs() {
  let openDialog: { request: DialogRequest; resolve(isConfirmed: boolean): void } | undefined;
  return {
    showDialog: (request: DialogRequest) =>
      new Promise<boolean>((resolve) => {
        openDialog = { request, resolve };
      }),
    getOpenDialog: () => openDialog?.request,
    pressButton(label: string) {
      const dialog = openDialog;
      if (!dialog || ![dialog.request.confirmLabel, dialog.request.cancelLabel].includes(label)) {
        throw new Error(`No open dialog has a button with label "${label}"`);
      }
      openDialog = undefined;
      dialog.resolve(label === dialog.request.confirmLabel);
    },
  };
}
