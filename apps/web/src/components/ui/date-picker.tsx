import { IconChevronLeft, IconChevronRight } from "@tabler/icons-react";
import { type ChevronProps, DayButton, type DayButtonProps, DayPicker } from "react-day-picker";

import { cn } from "@/lib/cn";
import { parsePickerDate, toPickerDate } from "@/lib/picker-dates";
import { buildStateModifiers, findDayState, labelDayButton } from "@/lib/picker-day-states";
import type { Calendar } from "@dailies/api/types.gen";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useDateLimits } from "@dailies/client/forms/date-limits";
import {
  DATE_SELECTION_MODE_LABEL,
  DATE_SELECTION_MODES,
  useDateSelection,
} from "@dailies/client/forms/date-selection";
import { useToday } from "@dailies/client/time/hooks";
import type { IsoDate } from "@dailies/rules/dates";

import { Button } from "./button";
import { DAY_STATE_CLASSES, DayLegend, SELECTED_DAY_CLASSES } from "./day-cell";
import { RadioGroup } from "./radio-group";

const NAVIGATION_BUTTON_CLASSES =
  "flex size-11 items-center justify-center rounded-control text-muted hover:bg-raised hover:text-foreground aria-disabled:pointer-events-none aria-disabled:opacity-30";

const CALENDAR_CLASSES = {
  months: "relative",
  nav: "absolute top-0 right-0 flex",
  button_previous: NAVIGATION_BUTTON_CLASSES,
  button_next: NAVIGATION_BUTTON_CLASSES,
  month_caption: "flex h-11 items-center pl-1 font-display text-xl",
  month_grid: "w-full table-fixed",
  weekday: "eyebrow h-8 text-muted",
  day: "group p-0.5",
  day_button:
    "h-10 w-full rounded-lg bg-raised -outline-offset-1 pointer-coarse:h-11 enabled:hover:brightness-125 group-data-disabled:bg-transparent group-data-disabled:text-muted/45 group-data-selected:bg-primary group-data-selected:font-semibold group-data-selected:text-background",
};

const CALENDAR_LABELS = {
  labelDayButton,
  labelNav: () => "Months",
  labelPrevious: () => "Previous month",
  labelNext: () => "Next month",
};

function Chevron({ orientation }: ChevronProps) {
  const ChevronIcon = orientation === "left" ? IconChevronLeft : IconChevronRight;
  return <ChevronIcon aria-hidden className="size-5" />;
}

function PickerDayButton(props: DayButtonProps) {
  const { modifiers, className, children } = props;
  const state = modifiers.disabled ? undefined : findDayState(modifiers);
  // The ring distinguishes a selected day from a booked one, which is also solid.
  const stateClasses =
    state && (modifiers.selected ? SELECTED_DAY_CLASSES : DAY_STATE_CLASSES[state]);
  return (
    <DayButton {...props} className={cn(className, stateClasses)}>
      <span className="underline-offset-4 group-data-today:underline">{children}</span>
    </DayButton>
  );
}

export interface DatePickerProps {
  dates: readonly IsoDate[];
  onChange: (dates: IsoDate[]) => void;
  /** Defaults to every date from today to the booking horizon. */
  allowedDates?: readonly IsoDate[];
  /** The month shown first while no date is selected. */
  defaultMonth?: IsoDate;
  /** Adds the state of each day, and a legend. */
  calendar?: Calendar;
}

export function DatePicker({
  dates,
  onChange,
  allowedDates,
  defaultMonth,
  calendar,
}: DatePickerProps) {
  const today = useToday();
  const { bounds, isDateAllowed } = useDateLimits(dates, allowedDates);
  const selection = useDateSelection({ dates, onChange, isDateAllowed });

  return (
    <div className="flex flex-col gap-2">
      <RadioGroup
        aria-label={DATE_SELECTION_MODE_LABEL}
        options={DATE_SELECTION_MODES}
        value={selection.mode}
        onValueChange={selection.changeMode}
      />
      <DayPicker
        mode="multiple"
        timeZone="UTC"
        weekStartsOn={1}
        today={toPickerDate(today)}
        defaultMonth={toPickerDate(dates[0] ?? defaultMonth ?? bounds.from)}
        startMonth={toPickerDate(bounds.from)}
        endMonth={toPickerDate(bounds.to)}
        selected={dates.map(toPickerDate)}
        onSelect={(_dates, pressedDate) => selection.selectDate(parsePickerDate(pressedDate))}
        // A selected date stays enabled, so that it can be removed once it is no longer allowed.
        disabled={(date) =>
          !isDateAllowed(parsePickerDate(date)) && !dates.includes(parsePickerDate(date))
        }
        modifiers={buildStateModifiers(calendar)}
        classNames={CALENDAR_CLASSES}
        labels={CALENDAR_LABELS}
        components={{ Chevron, DayButton: PickerDayButton }}
      />
      {calendar && <DayLegend className="pl-1" />}
      <div className="flex min-h-9 items-center justify-between gap-3 pl-1">
        <p aria-live="polite" className="text-muted text-[0.8125rem]">
          {selection.summary}
        </p>
        {dates.length > 0 && (
          <Button variant="ghost" size="sm" onClick={selection.clearDates}>
            {COMMON_LABELS.clear}
          </Button>
        )}
      </div>
    </div>
  );
}
