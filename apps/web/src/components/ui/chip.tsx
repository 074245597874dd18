import { IconCheck } from "@tabler/icons-react";
import type { ComponentProps } from "react";

import { cn } from "@/lib/cn";

import { CHIP_CLASSES } from "./control-classes";

/** A pill-shaped button, such as the trigger of a filter's popover. */
export function Chip({
  isActive,
  className,
  ...props
}: ComponentProps<"button"> & { isActive?: boolean }) {
  return (
    <button
      type="button"
      className={cn(CHIP_CLASSES, isActive && "border-primary text-primary", className)}
      {...props}
    />
  );
}

interface ToggleChipProps extends ComponentProps<"button"> {
  pressed: boolean;
  onPressedChange: (pressed: boolean) => void;
}

export function ToggleChip({ pressed, onPressedChange, children, ...props }: ToggleChipProps) {
  return (
    <Chip
      aria-pressed={pressed}
      isActive={pressed}
      onClick={() => onPressedChange(!pressed)}
      {...props}
    >
      {pressed && <IconCheck aria-hidden />}
      {children}
    </Chip>
  );
}
