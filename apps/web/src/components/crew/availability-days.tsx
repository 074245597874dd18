import type { ReactNode } from "react";

import { DayCell, DayLegend } from "@/components/ui/day-cell";
import type { DayAvailability } from "@dailies/api/types.gen";
import {
  describeDay,
  formatDayState,
  groupDaysByMonth,
  MAX_LABELLED_DAY_COUNT,
  summariseAvailability,
} from "@dailies/client/crew/availability";
import { formatShortDay, getDayOfMonth } from "@dailies/rules/date-format";

interface DaysProps {
  days: readonly DayAvailability[];
}

interface DayItemProps {
  day: DayAvailability;
  className: string;
  children: ReactNode;
}

function DayItem({ day, ...cellProps }: DayItemProps) {
  return (
    <li title={describeDay(day)} className="relative flex">
      <span className="sr-only">{describeDay(day)}</span>
      <DayCell aria-hidden state={day.state} {...cellProps} />
    </li>
  );
}

/** Inside a `CrewTable` with date columns, the column heading replaces each day's own date. */
function LabelledDays({ days }: DaysProps) {
  return (
    <ul className="flex flex-wrap gap-1">
      {days.map((day) => (
        <DayItem
          key={day.date}
          day={day}
          className="h-11 w-17.5 flex-col px-0 lg:group-data-columns:h-9"
        >
          <span className="font-normal lg:group-data-columns:hidden">
            {formatShortDay(day.date)}
          </span>
          <span className={day.state === "unavailable" ? "text-[0.6875rem]" : undefined}>
            {formatDayState(day)}
          </span>
        </DayItem>
      ))}
    </ul>
  );
}

function MonthlyDays({ days }: DaysProps) {
  return (
    <div className="space-y-2.5">
      {groupDaysByMonth(days).map((group) => (
        <div key={group.month}>
          <p className="text-muted mb-1 text-xs">
            {group.month}: {summariseAvailability(group.days)}
          </p>
          <ul className="flex flex-wrap gap-1">
            {group.days.map((day) => (
              <DayItem key={day.date} day={day} className="size-7 min-w-0 rounded-md">
                {getDayOfMonth(day.date)}
              </DayItem>
            ))}
          </ul>
        </div>
      ))}
      <DayLegend className="pt-1" />
    </div>
  );
}

export function AvailabilityDays({ days }: DaysProps) {
  return days.length > MAX_LABELLED_DAY_COUNT ? (
    <MonthlyDays days={days} />
  ) : (
    <LabelledDays days={days} />
  );
}
