import { cn } from "@/lib/cn";
import { groupAdjacent } from "@dailies/client/group-adjacent";
import type { CellState } from "@dailies/client/shoots/grid";
import { CELL_STATE_LABELS } from "@dailies/client/shoots/grid-labels";
import type { IsoDate } from "@dailies/rules/dates";

import { CELL_STYLES } from "./cell-styles";
import { hasNarrowColumns } from "./grid-table";

/** The number of narrow columns that a label needs. */
const MIN_LABELLED_COLUMN_COUNT = 3;

interface DayCellsProps {
  dates: IsoDate[];
  state: CellState;
  /** Returns the number of places that have `state` on `date`. */
  getCount: (date: IsoDate) => number;
}

export function DayCells({ dates, state, getCount }: DayCellsProps) {
  const { icon: StateIcon, className } = CELL_STYLES[state];
  const isNarrow = hasNarrowColumns(dates);
  const runs = isNarrow
    ? groupAdjacent(dates, getCount)
    : dates.map((date) => ({ key: getCount(date), items: [date] }));

  return runs.map(({ key: count, items }) => {
    const isBar = items.length >= MIN_LABELLED_COLUMN_COUNT;
    return (
      <td key={items[0]} colSpan={items.length} className="px-0.5 py-1.5">
        {count > 0 && (
          <span
            className={cn(
              "flex h-8.5 items-center gap-1 rounded-lg text-xs font-medium whitespace-nowrap transition-colors duration-500",
              isBar ? "px-2.5" : "justify-center",
              className,
            )}
          >
            {count > 1 ? `${count} ` : <StateIcon aria-hidden className="size-3.5 shrink-0" />}
            <span className={cn(!isBar && "sr-only", !isNarrow && "lg:not-sr-only")}>
              {CELL_STATE_LABELS[state]}
            </span>
          </span>
        )}
      </td>
    );
  });
}
