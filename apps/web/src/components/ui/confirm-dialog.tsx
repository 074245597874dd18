import { cloneElement, lazy, type ReactElement, Suspense, useState } from "react";

import { useIsOnline } from "@dailies/client/http/use-is-online";

import type { ButtonProps } from "./button";
import type { ConfirmPopupProps } from "./confirm-popup";

// Loaded on first use, which keeps Base UI's dialog out of the home page's bundle.
const ConfirmPopup = lazy(async () => ({
  default: (await import("./confirm-popup")).ConfirmPopup,
}));

interface ConfirmDialogProps extends Omit<ConfirmPopupProps, "open" | "onOpenChange"> {
  trigger: ReactElement<ButtonProps>;
}

export function ConfirmDialog({ trigger, ...popupProps }: ConfirmDialogProps) {
  // Null until the first press.
  const [isOpen, setIsOpen] = useState<boolean | null>(null);
  // Offline, the popup cannot load and its write would be blocked.
  const isOnline = useIsOnline();
  return (
    <>
      {cloneElement(trigger, {
        "aria-haspopup": "dialog",
        disabled: trigger.props.disabled || !isOnline,
        onClick: () => setIsOpen(true),
      })}
      {isOpen !== null && (
        <Suspense>
          <ConfirmPopup open={isOpen} onOpenChange={setIsOpen} {...popupProps} />
        </Suspense>
      )}
    </>
  );
}
