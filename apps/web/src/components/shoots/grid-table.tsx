import type { ReactNode } from "react";

import { cn } from "@/lib/cn";
import type { IsoDate } from "@dailies/rules/dates";

/** With more days than this, columns are narrow and a run of days is drawn as one bar. */
const MAX_WIDE_COLUMN_COUNT = 3;

export function hasNarrowColumns(dates: readonly IsoDate[]): boolean {
  return dates.length > MAX_WIDE_COLUMN_COUNT;
}

// On a wide screen these columns stay in view while the days scroll.
export const CREW_COLUMN_CLASSES = "bg-inherit pr-2 lg:sticky lg:left-(--role-width) lg:z-2";
export const TERMS_COLUMN_CLASSES = "bg-inherit pl-3 md:sticky md:right-0 md:z-2";

/** Lines up the expiry, the cost and the control, which share the last column. */
export const TERMS_LAYOUT_CLASSES =
  "grid grid-cols-[1fr_minmax(5.75rem,auto)_3rem] items-center text-right whitespace-nowrap tabular-nums";

/** The widths are fixed, so that the browser lays out each cell once instead of measuring it first. */
export function GridTable({ dates, children }: { dates: IsoDate[]; children: ReactNode }) {
  return (
    <table
      aria-label="Crew grid"
      style={{
        minWidth: `calc(var(--role-width) + var(--crew-width) + var(--terms-width) + ${dates.length} * var(--day-width))`,
      }}
      className={cn(
        "w-full table-fixed [--crew-width:6.5rem] [--day-width:2.25rem] [--role-width:7rem] [--terms-width:14.5rem] sm:[--crew-width:11.5rem] lg:[--role-width:11rem]",
        !hasNarrowColumns(dates) && "lg:[--day-width:5.25rem]",
      )}
    >
      <colgroup>
        <col className="w-(--role-width)" />
        <col className="w-(--crew-width)" />
        <col span={dates.length} />
        <col className="w-(--terms-width)" />
      </colgroup>
      {children}
    </table>
  );
}
