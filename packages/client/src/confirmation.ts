/** The question that is asked before a destructive action. */
export interface Confirmation {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export const DEFAULT_CANCEL_LABEL = "Go back";

export const DISCARD_CHANGES_CONFIRMATION: Confirmation = {
  title: "Discard your changes?",
  description: "What you have typed here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};
