import { useState } from "react";

import { formatDates, formatDay } from "@dailies/rules/date-format";
import { getDateBounds, type IsoDate, listDates, sortUniqueDates } from "@dailies/rules/dates";
import { formatCount } from "@dailies/rules/text";

export const DATE_SELECTION_MODE_LABEL = "How to pick";

export const DATE_SELECTION_MODES = [
  { value: "single", label: "One by one" },
  { value: "range", label: "Range" },
] as const;

type DateSelectionMode = (typeof DATE_SELECTION_MODES)[number]["value"];

interface DateSelectionOptions {
  dates: readonly IsoDate[];
  onChange: (dates: IsoDate[]) => void;
  isDateAllowed: (date: IsoDate) => boolean;
}

export function toggleDate(dates: readonly IsoDate[], date: IsoDate): IsoDate[] {
  return dates.includes(date)
    ? dates.filter((other) => other !== date)
    : sortUniqueDates([...dates, date]);
}

/** Adds every allowed date between `endpoints`, which may be in either order. */
export function addDateRange(
  dates: readonly IsoDate[],
  endpoints: [IsoDate, IsoDate],
  isDateAllowed: (date: IsoDate) => boolean,
): IsoDate[] {
  const { from, to } = getDateBounds(endpoints);
  return sortUniqueDates([...dates, ...listDates(from, to).filter(isDateAllowed)]);
}

/** The state of a calendar on which dates are picked one by one or by range. */
export function useDateSelection({ dates, onChange, isDateAllowed }: DateSelectionOptions) {
  const [mode, setMode] = useState<DateSelectionMode>("single");
  const [rangeStart, setRangeStart] = useState<IsoDate | null>(null);

  function getSummary(): string {
    if (rangeStart !== null) return `From ${formatDay(rangeStart)}. Now pick the last day.`;
    if (dates.length === 0) return mode === "range" ? "Pick the first day." : "No dates picked.";
    return `${formatCount(dates.length, "day")}: ${formatDates(dates)}`;
  }

  return {
    mode,
    summary: getSummary(),
    changeMode(nextMode: DateSelectionMode): void {
      setMode(nextMode);
      setRangeStart(null);
    },
    selectDate(date: IsoDate): void {
      if (rangeStart === null) {
        if (mode === "range" && !dates.includes(date)) setRangeStart(date);
        onChange(toggleDate(dates, date));
      } else {
        setRangeStart(null);
        onChange(addDateRange(dates, [rangeStart, date], isDateAllowed));
      }
    },
    clearDates(): void {
      setRangeStart(null);
      onChange([]);
    },
  };
}
