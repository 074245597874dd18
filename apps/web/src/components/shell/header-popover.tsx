import { type ReactNode, useId, useState } from "react";

import { Button } from "@/components/ui/button";
import { POPUP_CLASSES } from "@/components/ui/control-classes";
import { cn } from "@/lib/cn";

interface HeaderPopoverProps {
  label: string;
  triggerContent: ReactNode;
  className?: string;
  /** Rendered only while the popover is open. */
  children: (close: () => void) => ReactNode;
}

/** Uses the browser's own popover, which keeps a positioning library out of every first screen. */
export function HeaderPopover({ label, triggerContent, className, children }: HeaderPopoverProps) {
  const popoverId = useId();
  const [openPopover, setOpenPopover] = useState<HTMLElement | null>(null);

  return (
    <>
      <Button
        variant="ghost"
        size="icon"
        aria-label={label}
        popoverTarget={popoverId}
        className="relative"
      >
        {triggerContent}
      </Button>
      <div
        id={popoverId}
        popover="auto"
        onBeforeToggle={(event) =>
          setOpenPopover(event.newState === "open" ? event.currentTarget : null)
        }
        className={cn(
          POPUP_CLASSES,
          "inset-auto top-16 right-[max(0.5rem,50%-37.5rem)] max-h-[calc(100dvh-9rem)] max-w-[calc(100%-1rem)]",
          className,
        )}
      >
        {openPopover && children(() => openPopover.hidePopover())}
      </div>
    </>
  );
}
