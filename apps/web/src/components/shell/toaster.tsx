import { IconAlertCircle, IconCircleCheck } from "@tabler/icons-react";
import { createPortal } from "react-dom";
import { Toaster as SonnerToaster } from "sonner";

const TAB_BAR_CLEARANCE = { bottom: 76 };

/** Portalled, so that a toast also shows above an open dialog. */
export function Toaster() {
  return createPortal(
    <SonnerToaster
      theme="dark"
      position="bottom-center"
      containerAriaLabel="Status updates"
      offset={TAB_BAR_CLEARANCE}
      mobileOffset={TAB_BAR_CLEARANCE}
      icons={{
        success: <IconCircleCheck className="text-free size-5" />,
        error: <IconAlertCircle className="text-danger size-5" />,
      }}
      toastOptions={{
        unstyled: true,
        // A hovered toast stays open, so one that covered the next button would block it.
        classNames: { success: "pointer-events-none" },
        className:
          "flex w-full items-center gap-2.5 rounded-card border bg-raised px-4 py-3 font-sans font-medium shadow-2xl shadow-black/60",
      }}
    />,
    document.body,
  );
}
