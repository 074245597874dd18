import { useState } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import type { Calendar } from "@dailies/api/types.gen";
import { formatDayLabel } from "@dailies/client/calendar/day-label";
import { findCalendarDay } from "@dailies/client/calendar/queries";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useDateLimits } from "@dailies/client/forms/date-limits";
import {
  DATE_SELECTION_MODE_LABEL,
  DATE_SELECTION_MODES,
  useDateSelection,
} from "@dailies/client/forms/date-selection";
import { getFieldError } from "@dailies/client/forms/field";
import { formatMonth, getDayOfMonth } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

import { Button } from "./button";
import { SelectionRing } from "./day-cell";
import { DayLegend } from "./day-legend";
import { DayTile } from "./day-tile";
import { type BoundFieldProps, Field } from "./field";
import { MonthGrid } from "./month-grid";
import { MonthStepper } from "./month-stepper";
import { Segmented } from "./segmented";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface DatePickerProps {
  value: readonly IsoDate[];
  onChange: (dates: IsoDate[]) => void;
  /** Defaults to every date from today to the booking horizon. */
  allowedDates?: readonly IsoDate[];
  /** The month shown first while no date is selected. */
  defaultMonth?: IsoDate;
  /** Adds the state of each day, and a legend. */
  calendar?: Calendar;
}

export function DatePicker({
  value,
  onChange,
  allowedDates,
  defaultMonth,
  calendar,
}: DatePickerProps) {
  const { bounds, isDateAllowed } = useDateLimits(value, allowedDates);
  const selection = useDateSelection({ dates: value, onChange, isDateAllowed });
  const [chosenMonth, setMonth] = useState(value[0] ?? defaultMonth);
  // `bounds` moves when the server's date arrives, if the device's date is wrong.
  const month = chosenMonth ?? bounds.from;

  function renderDay(date: IsoDate) {
    const isSelected = value.includes(date);
    const isDisabled = !isSelected && !isDateAllowed(date);
    const state = isDisabled ? undefined : findCalendarDay(calendar, date)?.state;
    return (
      <Touchable
        role="checkbox"
        aria-label={formatDayLabel(date, state)}
        aria-checked={isSelected}
        haptic="selection"
        disabled={isDisabled}
        className={twJoin(
          "h-11 items-center justify-center rounded-lg",
          isSelected ? "bg-primary" : !isDisabled && !state && "bg-raised",
        )}
        onPress={() => selection.selectDate(date)}
      >
        {state && !isSelected ? (
          <DayTile state={state} text={String(getDayOfMonth(date))} className="h-11 w-full" />
        ) : (
          <Text
            variant={isDisabled ? "muted" : "body"}
            className={twJoin(isSelected && "font-strong text-background")}
            maxFontSizeMultiplier={1.3}
          >
            {getDayOfMonth(date)}
          </Text>
        )}
        {/* The ring distinguishes a selected day from a booked one, which is also solid. */}
        {state && isSelected && <SelectionRing />}
      </Touchable>
    );
  }

  return (
    <View className="gap-2">
      <Segmented
        label={DATE_SELECTION_MODE_LABEL}
        options={DATE_SELECTION_MODES}
        value={selection.mode}
        onChange={selection.changeMode}
      />
      <View className="flex-row items-center">
        <Text variant="heading" className="flex-1 text-xl">
          {formatMonth(month)}
        </Text>
        <MonthStepper month={month} onChange={setMonth} minDate={bounds.from} maxDate={bounds.to} />
      </View>
      <MonthGrid month={month} renderDay={renderDay} />
      {calendar && <DayLegend />}
      <View className="min-h-11 flex-row items-center">
        <Text variant="caption" aria-live="polite" className="flex-1">
          {selection.summary}
        </Text>
        {value.length > 0 && (
          <Button
            label={COMMON_LABELS.clear}
            variant="ghost"
            size="small"
            onPress={selection.clearDates}
          />
        )}
      </View>
    </View>
  );
}

export function DatesField({
  field,
  label,
  hint,
  ...pickerProps
}: BoundFieldProps<IsoDate[]> &
  Pick<DatePickerProps, "allowedDates" | "defaultMonth" | "calendar">) {
  return (
    <Field label={label} hint={hint} error={getFieldError(field)}>
      <DatePicker value={field.state.value} onChange={field.handleChange} {...pickerProps} />
    </Field>
  );
}
