import { useDeferredValue } from "react";

import { cn } from "@/lib/cn";
import type { Crewing } from "@dailies/client/shoots/crewing";
import type { GridRow } from "@dailies/client/shoots/grid";

import { GridFoot, GridHead } from "./grid-frame";
import { GridTable, hasNarrowColumns } from "./grid-table";
import { RoleRows } from "./role-rows";

/** About the number of lines that a screen shows below the shoot's summary. */
const FIRST_PAINT_LINE_COUNT = 14;
const LINE_HEIGHT_PX = 48;

/** About the number of days that the widest grid shows without scrolling. */
const MAX_VISIBLE_DAY_COUNT = 16;

function countLines(rows: readonly GridRow[]): number {
  return rows.reduce((sum, row) => sum + row.lines.length + (row.openCounts.size > 0 ? 1 : 0), 0);
}

/**
 * Returns the first screenful of `rows` on mount, and all of them in the deferred render after it.
 * `spacerHeight` stands for the omitted rows, so that a scroll position can be restored.
 */
function useMountedRows(rows: GridRow[]) {
  const hasPainted = useDeferredValue(true, false);
  const mountedRows = hasPainted
    ? rows
    : rows.filter((_, index) => countLines(rows.slice(0, index)) < FIRST_PAINT_LINE_COUNT);
  return { mountedRows, spacerHeight: countLines(rows.slice(mountedRows.length)) * LINE_HEIGHT_PX };
}

interface CrewGridProps {
  crewing: Crewing;
  selectedJobId: string | undefined;
  onSelectRole: (jobId: string) => void;
}

export function CrewGrid({ crewing, selectedJobId, onSelectRole }: CrewGridProps) {
  const { grid } = crewing;
  const { mountedRows, spacerHeight } = useMountedRows(grid.rows);
  return (
    <>
      <p
        className={cn(
          "text-muted px-4 pt-3 text-xs",
          grid.dates.length <= MAX_VISIBLE_DAY_COUNT && "xl:hidden",
          !hasNarrowColumns(grid.dates) && "md:hidden",
        )}
      >
        Scroll sideways for the rest of the grid.
      </p>
      <div
        className={cn(
          "@container relative isolate scroll-pt-20 overflow-auto",
          // A long grid scrolls in its own box, so that its dates stay in view.
          countLines(grid.rows) > FIRST_PAINT_LINE_COUNT && "md:max-h-[calc(100dvh-11rem)]",
        )}
      >
        <GridTable dates={grid.dates}>
          <GridHead crewing={crewing} />
          {mountedRows.map((row) => (
            <RoleRows
              key={row.role.id}
              row={row}
              crewing={crewing}
              isSelected={row.role.id === selectedJobId}
              onSelect={() => onSelectRole(row.role.id)}
            />
          ))}
          {spacerHeight === 0 && <GridFoot grid={grid} />}
        </GridTable>
        <div style={{ height: spacerHeight }} />
      </div>
    </>
  );
}
