import { DayButton, type DayButtonProps, DayPicker, type Modifiers } from "react-day-picker";

import { DAY_STATE_CLASSES } from "@/components/ui/day-cell";
import { cn } from "@/lib/cn";
import { parsePickerDate, toPickerDate } from "@/lib/picker-dates";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { findCalendarDay } from "@dailies/client/calendar/queries";
import { DAY_STATE_LABELS, DAY_STATES, type DayState } from "@dailies/rules/availability";
import { formatLongDay } from "@dailies/rules/date-format";

/** Returns undefined while the month is loading. */
function findDayState(modifiers: Modifiers): DayState | undefined {
  return DAY_STATES.find((state) => modifiers[state]);
}

function labelDayButton(date: Date, modifiers: Modifiers): string {
  const state = findDayState(modifiers);
  const dayName = formatLongDay(parsePickerDate(date));
  return state ? `${dayName}, ${DAY_STATE_LABELS[state]}` : dayName;
}

function StateDayButton(props: DayButtonProps) {
  const { modifiers, children } = props;
  const state = findDayState(modifiers);
  return (
    <DayButton
      {...props}
      data-caption={state && state !== "free" ? DAY_STATE_LABELS[state] : undefined}
      className={cn(
        "flex h-12 w-full flex-col items-center justify-center rounded-lg text-base tabular-nums hover:brightness-125 sm:h-20 sm:items-start sm:justify-between sm:px-2.5 sm:py-2",
        "after:text-xs after:font-medium sm:after:content-[attr(data-caption)]",
        state ? DAY_STATE_CLASSES[state] : "text-muted border",
        modifiers.selected && "ring-foreground ring-offset-background ring-2 ring-offset-1",
      )}
    >
      <span className={cn(modifiers.today && "font-semibold underline underline-offset-4")}>
        {children}
      </span>
    </DayButton>
  );
}

/** Arrow keys, Home, End, Page Up and Page Down move the focus. Enter or Space selects a day. */
export function MonthGrid({ view }: { view: MonthView }) {
  const stateMatchers = DAY_STATES.map((state) => [
    state,
    (date: Date) => findCalendarDay(view.query.data, parsePickerDate(date))?.state === state,
  ]);
  return (
    <DayPicker
      mode="single"
      required
      hideNavigation
      timeZone="UTC"
      weekStartsOn={1}
      today={toPickerDate(view.today)}
      month={toPickerDate(view.month)}
      endMonth={toPickerDate(view.maxDate)}
      selected={toPickerDate(view.selectedDate)}
      onMonthChange={(month) => view.selectMonth(parsePickerDate(month))}
      onSelect={(date) => view.selectDate(parsePickerDate(date))}
      modifiers={Object.fromEntries(stateMatchers)}
      labels={{ labelDayButton }}
      components={{ DayButton: StateDayButton }}
      classNames={{
        root: "-mx-0.75",
        month_caption: "sr-only",
        month_grid: "w-full table-fixed",
        weekday: "eyebrow pb-2 text-muted",
        day: "p-0.75",
      }}
    />
  );
}
