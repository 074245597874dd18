import { Dialog as BaseDialog } from "@base-ui/react/dialog";
import { IconX } from "@tabler/icons-react";
import type { ReactElement, ReactNode } from "react";

import { cn } from "@/lib/cn";
import { COMMON_LABELS } from "@dailies/client/common-labels";

import { Button } from "./button";
import { POPUP_CLASSES } from "./control-classes";

interface DialogProps {
  open?: boolean;
  onOpenChange?: (open: boolean) => void;
  /** A button that opens the dialog. */
  trigger?: ReactElement;
  role?: "dialog" | "alertdialog";
  title: string;
  description?: ReactNode;
  className?: string;
  /** Mounted only while the dialog is open. */
  children: ReactNode;
}

/** A modal dialog, shown as a bottom sheet on a small screen. */
export function Dialog({
  open,
  onOpenChange,
  trigger,
  role = "dialog",
  title,
  description,
  className,
  children,
}: DialogProps) {
  return (
    // A stray press outside must not discard what was typed.
    <BaseDialog.Root
      disablePointerDismissal
      open={open}
      onOpenChange={(isOpen) => onOpenChange?.(isOpen)}
    >
      {trigger && <BaseDialog.Trigger render={trigger} />}
      <BaseDialog.Portal>
        <BaseDialog.Backdrop className="fixed inset-0 bg-black/70 transition-opacity data-starting-style:opacity-0" />
        <BaseDialog.Viewport className="fixed inset-0 flex items-end justify-center pt-6 sm:items-center sm:p-6">
          <BaseDialog.Popup
            role={role}
            className={cn(
              POPUP_CLASSES,
              "relative max-h-full w-full scroll-pb-24 overflow-y-auto p-5 data-starting-style:translate-y-3 motion-safe:transition-transform max-sm:rounded-b-none sm:max-w-lg sm:p-6",
              className,
            )}
          >
            <BaseDialog.Title className="font-display pr-10 text-2xl">{title}</BaseDialog.Title>
            {description && (
              <BaseDialog.Description className="text-muted mt-1.5">
                {description}
              </BaseDialog.Description>
            )}
            <div className="mt-5">{children}</div>
            <BaseDialog.Close
              render={
                <Button
                  variant="ghost"
                  size="icon"
                  icon={IconX}
                  aria-label={COMMON_LABELS.close}
                  className="absolute top-4 right-4"
                />
              }
            />
          </BaseDialog.Popup>
        </BaseDialog.Viewport>
      </BaseDialog.Portal>
    </BaseDialog.Root>
  );
}

/** The dialog's last row, which stays in view: a button that closes it, then `children`. */
export function DialogActions({
  cancelLabel = COMMON_LABELS.cancel,
  children,
}: {
  cancelLabel?: string;
  children: ReactNode;
}) {
  return (
    <div className="bg-card sticky -bottom-5 -mx-5 -mt-3 -mb-5 flex flex-wrap-reverse justify-end gap-2 px-5 pt-3 pb-5 max-sm:*:grow sm:-bottom-6 sm:-mb-6 sm:pb-6">
      <BaseDialog.Close render={<Button>{cancelLabel}</Button>} />
      {children}
    </div>
  );
}
