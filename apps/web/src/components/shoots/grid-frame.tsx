import { cn } from "@/lib/cn";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { groupAdjacent } from "@dailies/client/group-adjacent";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import type { Crewing } from "@dailies/client/shoots/crewing";
import { countDayPlaces, type Grid } from "@dailies/client/shoots/grid";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { formatLongDay, formatMonth, formatShortDay } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";

import { GridCheckbox } from "./grid-checkbox";
import {
  CREW_COLUMN_CLASSES,
  hasNarrowColumns,
  TERMS_COLUMN_CLASSES,
  TERMS_LAYOUT_CLASSES,
} from "./grid-table";

function MonthRow({ grid }: { grid: Grid }) {
  const months = groupAdjacent(grid.dates, formatMonth);
  if (months.length < 2) return null;

  return (
    <tr aria-hidden className="bg-card">
      <td aria-hidden className="sticky left-0 z-2 bg-inherit" />
      <td aria-hidden className={CREW_COLUMN_CLASSES} />
      {months.map(({ key: month, items }) => (
        <td key={month} colSpan={items.length} className="px-0.5 pt-2.5">
          <span className="eyebrow border-input block truncate border-b pb-1">{month}</span>
        </td>
      ))}
      <td aria-hidden className={TERMS_COLUMN_CLASSES} />
    </tr>
  );
}

export function GridHead({ crewing: { grid, releases } }: { crewing: Crewing }) {
  return (
    <thead className="sticky top-0 z-3">
      <MonthRow grid={grid} />
      <tr className="bg-card text-muted h-11">
        <th scope="col" className="eyebrow sticky left-0 z-2 bg-inherit pl-4 text-left">
          {ROLE_LABELS.role}
        </th>
        <th scope="col" className={cn(CREW_COLUMN_CLASSES, "eyebrow text-left")}>
          {CREW_LABELS.crew}
        </th>
        {grid.dates.map((date) => (
          <th
            key={date}
            scope="col"
            title={formatLongDay(date)}
            className={cn("eyebrow px-0.5", hasNarrowColumns(grid.dates) && "whitespace-pre-line")}
          >
            {formatShortDay(date).replace(" ", "\n")}
          </th>
        ))}
        <th scope="col" className={TERMS_COLUMN_CLASSES}>
          <div className={cn(TERMS_LAYOUT_CLASSES, "eyebrow")}>
            <span>Expires</span>
            <span>Cost</span>
            {grid.openPencils.length > 0 && (
              <GridCheckbox
                label={SHOOT_LABELS.selectAll}
                value={releases.isAllSelected}
                onChange={releases.setAllSelected}
              />
            )}
          </div>
        </th>
      </tr>
    </thead>
  );
}

export function GridFoot({ grid }: { grid: Grid }) {
  return (
    <tfoot className="border-t">
      <tr className="bg-card h-11 tabular-nums">
        <th
          scope="row"
          colSpan={2}
          className="eyebrow text-muted bg-inherit pl-4 text-left lg:sticky lg:left-0"
        >
          Places covered
        </th>
        {grid.dates.map((date) => {
          const { coveredCount, placeCount } = countDayPlaces(grid, date);
          return (
            <td
              key={date}
              className={cn(
                "px-1 text-center text-xs leading-tight",
                coveredCount === placeCount ? "text-free" : "text-muted",
              )}
            >
              {coveredCount}
              <wbr />/{placeCount}
            </td>
          );
        })}
        <td className={cn(TERMS_COLUMN_CLASSES, "pr-12 text-right font-semibold")}>
          {formatMoney(grid.totalPence)}
        </td>
      </tr>
    </tfoot>
  );
}
