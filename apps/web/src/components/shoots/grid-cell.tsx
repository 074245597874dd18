import {
  type Icon,
  IconCheck,
  IconHourglass,
  IconPencil,
  IconPlus,
  IconSend,
} from "@tabler/icons-react";

import { DAY_STATE_CLASSES } from "@/components/ui/day-cell";
import { cn } from "@/lib/cn";
import type { CellState } from "@dailies/client/shoots/grid";
import { CELL_STATE_LABELS } from "@dailies/client/shoots/labels";

export const CELL_STYLES: Record<CellState, { icon: Icon; className: string }> = {
  booked: { icon: IconCheck, className: DAY_STATE_CLASSES.booked },
  held: { icon: IconPencil, className: DAY_STATE_CLASSES.pencilled },
  offered: { icon: IconHourglass, className: "bg-foreground/12 text-foreground" },
  chosen: {
    icon: IconSend,
    className: "border border-dashed border-free/70 bg-free-tint text-free",
  },
  open: { icon: IconPlus, className: "border border-dashed border-input text-muted" },
};

/** Inside a table with `data-compact`, the icon and any count stand for the label. */
export function GridCell({ state, count = 1 }: { state: CellState; count?: number }) {
  const { icon: StateIcon, className } = CELL_STYLES[state];
  return (
    <span
      className={cn(
        "relative flex h-8.5 min-w-8 items-center justify-center gap-1 rounded-lg px-1.5 text-xs font-medium whitespace-nowrap transition-colors duration-500",
        className,
      )}
    >
      {count > 1 ? `${count} ` : <StateIcon aria-hidden className="size-3.5 shrink-0" />}
      <span className="group-data-compact/grid:sr-only max-sm:sr-only">
        {CELL_STATE_LABELS[state]}
      </span>
    </span>
  );
}
