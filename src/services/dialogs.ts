export type DialogRequest = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Absent for a dialog with a single button. */
  cancelLabel?: string;
  isDestructive?: boolean;
};

export interface Dialogs {
  /** Resolves with true for the confirm button, and with false for any dismissal. */
  showDialog(request: DialogRequest): Promise<boolean>;
}
