import { type ReactElement, type ReactNode, useState, useTransition } from "react";

import { ApiError } from "@dailies/client/http/api-error";

import { Button } from "./button";
import { Dialog, DialogActions } from "./dialog";

interface ConfirmDialogProps {
  trigger: ReactElement;
  title: string;
  /** What follows from confirming. */
  description: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: "danger" | "primary";
  /** Usually a `mutateAsync` call. The dialog closes when it resolves and stays open if it rejects. */
  onConfirm: () => Promise<unknown>;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = "Go back",
  variant = "danger",
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [isPending, startTransition] = useTransition();

  async function confirmAndClose() {
    try {
      await onConfirm();
      setIsOpen(false);
    } catch (error) {
      // The client has already shown an ApiError as a toast.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  return (
    <Dialog
      role="alertdialog"
      open={isOpen}
      onOpenChange={setIsOpen}
      className="sm:max-w-md"
      {...dialogProps}
    >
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
