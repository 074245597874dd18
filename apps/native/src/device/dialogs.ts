export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Go back". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves with true if the user confirms, and with false if they cancel or dismiss. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}
