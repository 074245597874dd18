import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { type IsoDate, toIsoDate } from "@dailies/rules/dates";

import type { DateDialogProps } from "../pickers";

// The pickers show the device's time zone, so both conversions use local date parts.

function toPickerDate(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

function parsePickerDate(date: Date): IsoDate {
  return toIsoDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

function AndroidDateDialog({ initialDate, minDate, onClose }: DateDialogProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: toPickerDate(initialDate),
      minimumDate: toPickerDate(minDate),
      onValueChange: (_event, date) => onClose(parsePickerDate(date)),
      onDismiss: () => onClose(null),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);
  return null;
}

function IosDateDialog({ title, initialDate, minDate, onClose }: DateDialogProps) {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <Sheet
      title={title}
      isOpen
      onClose={() => onClose(null)}
      footer={<Button label="Done" onPress={() => onClose(selectedDate)} />}
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        themeVariant="dark"
        locale="en-GB"
        style={{ alignSelf: "center" }}
        value={toPickerDate(selectedDate)}
        minimumDate={toPickerDate(minDate)}
        onValueChange={(_event, date) => setSelectedDate(parsePickerDate(date))}
      />
    </Sheet>
  );
}

export const DateDialog = Platform.OS === "android" ? AndroidDateDialog : IosDateDialog;
