import { Popover as BasePopover } from "@base-ui/react/popover";
import type { ReactElement, ReactNode } from "react";

import { cn } from "@/lib/cn";

import { POPUP_CLASSES } from "./control-classes";

interface PopoverProps {
  trigger: ReactElement;
  "aria-label": string;
  open?: boolean;
  onOpenChange?: (open: boolean) => void;
  align?: "start" | "center" | "end";
  className?: string;
  children: ReactNode;
}

export function Popover({
  trigger,
  open,
  onOpenChange,
  align = "start",
  className,
  ...popupProps
}: PopoverProps) {
  return (
    <BasePopover.Root open={open} onOpenChange={(isOpen) => onOpenChange?.(isOpen)}>
      <BasePopover.Trigger render={trigger} />
      <BasePopover.Portal>
        <BasePopover.Positioner align={align} sideOffset={6} collisionPadding={8}>
          <BasePopover.Popup
            className={cn(
              POPUP_CLASSES,
              "max-h-(--available-height) w-88 max-w-(--available-width) overflow-y-auto p-4",
              className,
            )}
            {...popupProps}
          />
        </BasePopover.Positioner>
      </BasePopover.Portal>
    </BasePopover.Root>
  );
}
