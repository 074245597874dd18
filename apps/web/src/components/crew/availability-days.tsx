import type { ReactNode } from "react";

import { DayCell, DayLegend } from "@/components/ui/day-cell";
import { cn } from "@/lib/cn";
import type { DayAvailability } from "@dailies/api/types.gen";
import {
  describeDay,
  formatDayRange,
  formatDayState,
  groupDaysByMonth,
  MAX_LABELLED_DAY_COUNT,
  summariseAvailability,
} from "@dailies/client/crew/availability";
import { useToday } from "@dailies/client/time/hooks";
import {
  formatShortDay,
  getDayOfMonth,
  summariseDates,
  WEEKDAY_NAMES,
} from "@dailies/rules/date-format";
import { getWeekdayIndex, getWeekStart, sortUniqueDates } from "@dailies/rules/dates";

interface DaysProps {
  days: readonly DayAvailability[];
}

interface DayItemProps {
  day: DayAvailability;
  /** The row and column, when the list is a grid. */
  gridArea?: string;
  className: string;
  children: ReactNode;
}

function DayItem({ day, gridArea, ...cellProps }: DayItemProps) {
  return (
    <li title={describeDay(day)} style={{ gridArea }} className="relative flex">
      <span className="sr-only">{describeDay(day)}</span>
      <DayCell aria-hidden state={day.state} {...cellProps} />
    </li>
  );
}

/** Inside a `CrewTable` with date columns, the column heading replaces each day's own date. */
export function LabelledDays({ days }: DaysProps) {
  return (
    <ul className="flex flex-wrap gap-1">
      {days.map((day) => (
        <DayItem
          key={day.date}
          day={day}
          className="h-11 w-17.5 flex-col px-0 no-underline lg:group-data-columns:h-9"
        >
          <span
            className={cn(
              "font-normal lg:group-data-columns:hidden",
              day.state === "unavailable" && "line-through",
            )}
          >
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

/** Lays out `days`, which share a month, with a row for each week and a column for each weekday. */
function AvailabilityGrid({ days }: DaysProps) {
  const weekStarts = sortUniqueDates(days.map((day) => getWeekStart(day.date)));
  return (
    <div className="text-muted w-full space-y-1.5 text-xs sm:w-62">
      <p className="text-foreground">{formatDayRange(days, useToday())}</p>
      <div aria-hidden className="grid grid-cols-7 gap-1 text-center">
        {WEEKDAY_NAMES.map((name) => (
          <span key={name}>{name.charAt(0)}</span>
        ))}
      </div>
      <ul className="grid grid-cols-7 gap-1">
        {days.map((day) => (
          <DayItem
            key={day.date}
            day={day}
            gridArea={`${weekStarts.indexOf(getWeekStart(day.date)) + 1} / ${getWeekdayIndex(day.date) + 1}`}
            className="h-7 w-full min-w-0 rounded-md"
          >
            {getDayOfMonth(day.date)}
          </DayItem>
        ))}
      </ul>
      <p>{summariseAvailability(days)}</p>
    </div>
  );
}

export function AvailabilityDays({ days }: DaysProps) {
  const today = useToday();
  if (days.length <= MAX_LABELLED_DAY_COUNT) {
    const dates = days.map((day) => day.date);
    return (
      <div className="space-y-1.5">
        <p className="text-xs">{summariseDates(dates, today)}</p>
        <LabelledDays days={days} />
      </div>
    );
  }
  return (
    <div className="flex flex-wrap gap-x-8 gap-y-4">
      {groupDaysByMonth(days).map((group) => (
        <AvailabilityGrid key={group.month} days={group.days} />
      ))}
      <DayLegend className="w-full" />
    </div>
  );
}
