import { cn } from "@/lib/cn";
import { groupDaysByMonth } from "@dailies/client/crew/availability";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import type { Crewing } from "@dailies/client/shoots/crewing";
import { countDayPlaces, type Grid } from "@dailies/client/shoots/grid";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { formatLongDay, formatShortDay } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";

import { GridCheckbox } from "./grid-checkbox";

function MonthRow({ grid }: { grid: Grid }) {
  const groups = groupDaysByMonth(grid.dates.map((date) => ({ date })));
  if (groups.length < 2) return null;
  return (
    <tr aria-hidden>
      <td aria-hidden className="bg-card sticky left-0 z-2" />
      <td aria-hidden />
      {groups.map(({ month, days }) => (
        <td key={month} colSpan={days.length} className="max-w-0 px-0.5 pt-2.5">
          <span className="eyebrow border-input block truncate border-b pb-1">{month}</span>
        </td>
      ))}
    </tr>
  );
}

export function GridHead({ crewing: { grid, releases } }: { crewing: Crewing }) {
  return (
    <thead>
      <MonthRow grid={grid} />
      <tr className="text-muted *:eyebrow h-11">
        <th scope="col" className="bg-card sticky left-0 z-2 w-px pl-4 text-left">
          {ROLE_LABELS.role}
        </th>
        <th scope="col" className="w-px text-left">
          {CREW_LABELS.crew}
        </th>
        {grid.dates.map((date) => (
          <th key={date} scope="col" title={formatLongDay(date)} className="px-0.5">
            <span className="mx-auto block w-21 group-data-compact/grid:w-8 max-sm:w-8">
              {formatShortDay(date)}
            </span>
          </th>
        ))}
        <th scope="col" className="w-px pl-3 text-right">
          Expires
        </th>
        <th scope="col" className="w-22 pl-3 text-right">
          Cost
        </th>
        <td className="w-12">
          {grid.openPencils.length > 0 && (
            <GridCheckbox
              label={SHOOT_LABELS.selectAll}
              value={releases.isAllSelected}
              onChange={releases.setAllSelected}
            />
          )}
        </td>
      </tr>
    </thead>
  );
}

export function GridFoot({ grid }: { grid: Grid }) {
  return (
    <tfoot className="border-t">
      <tr className="h-11 tabular-nums">
        <th scope="row" colSpan={2} className="eyebrow text-muted pl-4 text-left">
          Places covered
        </th>
        {grid.dates.map((date) => {
          const { coveredCount, placeCount } = countDayPlaces(grid, date);
          return (
            <td
              key={date}
              className={cn(
                "px-0.5 text-center text-xs",
                coveredCount === placeCount ? "text-free" : "text-muted",
              )}
            >
              {coveredCount}/{placeCount}
            </td>
          );
        })}
        <td colSpan={3} className="pr-12 text-right font-semibold">
          {formatMoney(grid.totalPence)}
        </td>
      </tr>
    </tfoot>
  );
}
