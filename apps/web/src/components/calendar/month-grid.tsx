import { DayButton, type DayButtonProps, DayPicker } from "react-day-picker";

import { DAY_STATE_CLASSES, SELECTED_DAY_CLASSES } from "@/components/ui/day-cell";
import { cn } from "@/lib/cn";
import { parsePickerDate, toPickerDate } from "@/lib/picker-dates";
import { buildStateModifiers, findDayState, labelDayButton } from "@/lib/picker-day-states";
import type { MonthView } from "@dailies/client/calendar/month-view";
import { DAY_STATE_LABELS } from "@dailies/rules/availability";

function StateDayButton(props: DayButtonProps) {
  const { modifiers, children } = props;
  const state = findDayState(modifiers);
  return (
    <DayButton
      {...props}
      data-caption={state && state !== "free" ? DAY_STATE_LABELS[state] : undefined}
      className={cn(
        "relative flex h-12 w-full flex-col items-center justify-center rounded-lg text-base tabular-nums hover:brightness-125 sm:h-20 sm:items-start sm:justify-start sm:px-2.5 sm:py-2",
        // An absolutely positioned caption does not take the line-through of an unavailable day.
        "after:absolute after:bottom-2 after:text-xs after:font-medium sm:after:content-[attr(data-caption)]",
        state ? DAY_STATE_CLASSES[state] : "text-muted border",
        modifiers.selected && SELECTED_DAY_CLASSES,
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
      modifiers={buildStateModifiers(view.query.data)}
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
