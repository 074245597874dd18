import type { ReactNode } from "react";

import { MAX_LABELLED_DAY_COUNT } from "@dailies/client/crew/availability";
import { formatShortDay } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

/** The number of date columns that fit beside a job page's side column. */
export const JOB_DATE_COLUMN_LIMIT = 5;

interface CrewTableProps {
  label: string;
  caption: string;
  dates: readonly IsoDate[];
  dateColumnLimit?: number;
  /** Reserves a button column in every row, so that the rows stay aligned. */
  hasActions: boolean;
  /** `CrewRow`s. */
  children: ReactNode;
}

/** Sets `data-columns` when `dates` fit as columns, which its rows then use on a large screen. */
export function CrewTable({
  label,
  caption,
  dates,
  dateColumnLimit = MAX_LABELLED_DAY_COUNT,
  hasActions,
  children,
}: CrewTableProps) {
  const hasDateColumns = dates.length <= dateColumnLimit;
  return (
    <div
      data-columns={hasDateColumns || undefined}
      data-actions={hasActions || undefined}
      className="group rounded-card bg-card border"
    >
      <div className="text-muted flex min-h-8.5 flex-wrap items-center justify-between gap-x-4 gap-y-2 border-b px-4 py-2">
        <span className="eyebrow">{caption}</span>

        {hasDateColumns && (
          <div aria-hidden className="eyebrow flex gap-1 group-data-actions:mr-30 max-lg:hidden">
            {dates.map((date) => (
              <span key={date} className="w-17.5 text-center">
                {formatShortDay(date)}
              </span>
            ))}
            <span className="ml-3 w-16 text-right">Rate</span>
          </div>
        )}
      </div>
      <ul aria-label={label} className="divide-y">
        {children}
      </ul>
    </div>
  );
}
