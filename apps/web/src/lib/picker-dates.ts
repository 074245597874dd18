import { type IsoDate, toIsoDate } from "@dailies/rules/dates";

// Every DayPicker runs in UTC, so that the device's time zone cannot shift a date.

export function toPickerDate(date: IsoDate): Date {
  return new Date(date);
}

export function parsePickerDate(date: Date): IsoDate {
  return toIsoDate(date.getTime());
}
