import { cn } from "@/lib/cn";
import { listDaySpans } from "@dailies/client/shoots/day-spans";
import type { CellState } from "@dailies/client/shoots/grid";
import { CELL_STATE_LABELS } from "@dailies/client/shoots/labels";
import type { IsoDate } from "@dailies/rules/dates";

import { CELL_STYLES } from "./cell-styles";

/** With more days than this, columns are narrow and a run of days is drawn as one bar. */
export const MAX_LABELLED_DATE_COUNT = 3;

/** The number of narrow columns that a label needs. */
const MIN_LABELLED_COLUMN_COUNT = 3;

interface StateBarProps {
  state: CellState;
  count: number;
  columnCount: number;
}

function StateBar({ state, count, columnCount }: StateBarProps) {
  const { icon: StateIcon, className } = CELL_STYLES[state];
  const isNarrow = columnCount < MIN_LABELLED_COLUMN_COUNT;

  return (
    <span
      className={cn(
        "relative flex h-8.5 min-w-8 items-center gap-1 rounded-lg text-xs font-medium whitespace-nowrap transition-colors duration-500",
        isNarrow ? "justify-center px-1.5" : "px-2.5",
        className,
      )}
    >
      {count > 1 ? `${count} ` : <StateIcon aria-hidden className="size-3.5 shrink-0" />}
      <span className={isNarrow ? "group-data-compact/grid:sr-only max-sm:sr-only" : undefined}>
        {CELL_STATE_LABELS[state]}
      </span>
    </span>
  );
}

interface DayCellsProps {
  dates: IsoDate[];
  state: CellState;
  /** Returns the number of places that have `state` on `date`. */
  getCount: (date: IsoDate) => number;
}

export function DayCells({ dates, state, getCount }: DayCellsProps) {
  const spans =
    dates.length > MAX_LABELLED_DATE_COUNT
      ? listDaySpans(dates, getCount)
      : dates.map((date) => ({ date, columnCount: 1, count: getCount(date) }));

  return spans.map(({ date, columnCount, count }) => (
    <td key={date} colSpan={columnCount} className="px-0.5 py-1.5">
      {count > 0 && <StateBar state={state} count={count} columnCount={columnCount} />}
    </td>
  ));
}
