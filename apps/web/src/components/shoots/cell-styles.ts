import {
  type Icon,
  IconCheck,
  IconHourglass,
  IconPencil,
  IconPlus,
  IconSend,
} from "@tabler/icons-react";

import { DAY_STATE_CLASSES } from "@/components/ui/day-cell";
import type { CellState } from "@dailies/client/shoots/grid";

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
