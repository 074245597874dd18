import { useId } from "react";

import { type FormField, getFieldError } from "@dailies/client/forms/field";
import type { IsoDate } from "@dailies/rules/dates";

import { DatePicker, type DatePickerProps } from "./date-picker";
import { FieldError } from "./field-error";

interface DatesFieldProps extends Pick<
  DatePickerProps,
  "allowedDates" | "defaultMonth" | "calendar"
> {
  field: FormField<IsoDate[]>;
  label: string;
}

export function DatesField({ field, label, ...pickerProps }: DatesFieldProps) {
  const errorId = useId();
  const error = getFieldError(field);
  return (
    <fieldset aria-describedby={error && errorId} className="min-w-0 space-y-1.5">
      <legend className="font-medium">{label}</legend>
      <div
        data-invalid={error && ""}
        className="rounded-card bg-card data-invalid:border-danger border p-2 sm:p-3"
      >
        <DatePicker dates={field.state.value} onChange={field.handleChange} {...pickerProps} />
      </div>
      {error && <FieldError id={errorId}>{error}</FieldError>}
    </fieldset>
  );
}
