import { type ReactNode, useTransition } from "react";

import { DEFAULT_CANCEL_LABEL } from "@dailies/client/confirmation";
import { ApiError } from "@dailies/client/http/api-error";

import { Button } from "./button";
import { Dialog, DialogActions } from "./dialog";

export interface ConfirmPopupProps {
  open: boolean;
  onOpenChange: (open: boolean) => void;
  title: string;
  /** What follows from confirming. */
  description: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: "danger" | "primary";
  /** Usually a `mutateAsync` call. The dialog closes when it resolves and stays open if it rejects. */
  onConfirm: () => Promise<unknown>;
}

export function ConfirmPopup({
  onOpenChange,
  confirmLabel,
  cancelLabel = DEFAULT_CANCEL_LABEL,
  variant = "danger",
  onConfirm,
  ...dialogProps
}: ConfirmPopupProps) {
  const [isPending, startTransition] = useTransition();

  async function confirmAndClose() {
    try {
      await onConfirm();
      onOpenChange(false);
    } catch (error) {
      // The client has already shown an ApiError as a toast.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  return (
    <Dialog role="alertdialog" onOpenChange={onOpenChange} className="sm:max-w-md" {...dialogProps}>
      <DialogActions cancelLabel={cancelLabel}>
        <Button
          variant={variant}
          isPending={isPending}
          onClick={() => startTransition(confirmAndClose)}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
