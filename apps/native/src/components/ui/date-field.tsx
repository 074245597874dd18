import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { DisclosureButton } from "@/components/ui/disclosure-button";
import { Field } from "@/components/ui/field";
import { useDevice } from "@/device/device";
import { type FormField, getFieldError } from "@dailies/client/forms/field";
import { useToday } from "@dailies/client/time/hooks";
import { formatFullDate } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

interface DateFieldProps {
  /** Holds an ISO date, or an empty string. */
  field: FormField<string>;
  label: string;
  /** Defaults to today. */
  minDate?: IsoDate;
  isOptional?: boolean;
}

/** One date, chosen in the system's date picker. */
export function DateField({ field, label, minDate, isOptional = false }: DateFieldProps) {
  const { DateDialog } = useDevice().pickers;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const today = useToday();
  const date = field.state.value;
  const error = getFieldError(field);

  function closeDialog(chosenDate: IsoDate | null) {
    setIsDialogOpen(false);
    if (chosenDate !== null) field.handleChange(chosenDate);
  }

  return (
    <Field label={label} error={error} isOptional={isOptional}>
      <DisclosureButton
        label={label}
        valueText={date === "" ? undefined : formatFullDate(date)}
        placeholder="Choose a date"
        icon={IconCalendar}
        error={error}
        onPress={() => setIsDialogOpen(true)}
      />
      {isOptional && date !== "" && (
        <Button
          label="Clear date"
          variant="ghost"
          size="small"
          onPress={() => field.handleChange("")}
        />
      )}
      {isDialogOpen && (
        <DateDialog
          title={label}
          initialDate={date || today}
          minDate={minDate ?? today}
          onClose={closeDialog}
        />
      )}
    </Field>
  );
}
