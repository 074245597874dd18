import { useState } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useDateLimits } from "@dailies/client/forms/date-limits";
import {
  DATE_SELECTION_MODE_LABEL,
  DATE_SELECTION_MODES,
  useDateSelection,
} from "@dailies/client/forms/date-selection";
import { getFieldError } from "@dailies/client/forms/field";
import { formatLongDay, formatMonth, getDayOfMonth } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

import { Button } from "./button";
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
}

export function DatePicker({ value, onChange, allowedDates, defaultMonth }: DatePickerProps) {
  const { bounds, isDateAllowed } = useDateLimits(value, allowedDates);
  const selection = useDateSelection({ dates: value, onChange, isDateAllowed });
  const [chosenMonth, setMonth] = useState(value[0] ?? defaultMonth);
  // `bounds` moves when the server's date arrives, if the device's date is wrong.
  const month = chosenMonth ?? bounds.from;

  function renderDay(date: IsoDate) {
    const isSelected = value.includes(date);
    const isDisabled = !isSelected && !isDateAllowed(date);
    return (
      <Touchable
        role="checkbox"
        aria-label={formatLongDay(date)}
        aria-checked={isSelected}
        haptic="selection"
        disabled={isDisabled}
        className={twJoin(
          "h-11 items-center justify-center rounded-lg",
          isSelected ? "bg-primary" : !isDisabled && "bg-raised",
        )}
        onPress={() => selection.selectDate(date)}
      >
        <Text
          variant={isDisabled ? "muted" : "body"}
          className={twJoin(isSelected && "font-strong text-background")}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(date)}
        </Text>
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
  allowedDates,
  defaultMonth,
}: BoundFieldProps<IsoDate[]> & Pick<DatePickerProps, "allowedDates" | "defaultMonth">) {
  return (
    <Field label={label} hint={hint} error={getFieldError(field)}>
      <DatePicker
        value={field.state.value}
        onChange={field.handleChange}
        allowedDates={allowedDates}
        defaultMonth={defaultMonth}
      />
    </Field>
  );
}
