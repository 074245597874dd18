import type { ComponentProps } from "react";

import { cn } from "@/lib/cn";
import { DAY_STATE_LABELS, DAY_STATES, type DayState } from "@dailies/rules/availability";

export const DAY_STATE_CLASSES: Record<DayState, string> = {
  free: "bg-free-tint text-free",
  pencilled: "border border-primary/55 hatched font-semibold text-primary",
  booked: "bg-booked font-semibold text-background",
  unavailable: "bg-raised text-muted line-through",
};

export const SELECTED_DAY_CLASSES = "ring-2 ring-foreground ring-offset-1 ring-offset-background";

/** One day's state. It shows the state's name unless `children` replaces it. */
export function DayCell({
  state,
  className,
  children,
  ...props
}: ComponentProps<"span"> & { state: DayState }) {
  return (
    <span
      className={cn(
        "inline-flex h-9 min-w-15.5 items-center justify-center rounded-lg px-1 text-xs font-medium whitespace-nowrap",
        DAY_STATE_CLASSES[state],
        className,
      )}
      {...props}
    >
      {children ?? DAY_STATE_LABELS[state]}
    </span>
  );
}

export function DayLegend({ className }: { className?: string }) {
  return (
    <ul
      aria-label="Key"
      className={cn("text-muted flex flex-wrap gap-x-4 gap-y-2 text-xs", className)}
    >
      {DAY_STATES.map((state) => (
        <li key={state} className="flex items-center gap-1.5">
          <span className={cn("size-3.5 rounded-sm", DAY_STATE_CLASSES[state])} />
          {DAY_STATE_LABELS[state]}
        </li>
      ))}
    </ul>
  );
}
