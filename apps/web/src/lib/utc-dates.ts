import type { IsoDate } from "@dailies/rules/dates";

// Every DayPicker runs in UTC, so that the device's time zone cannot shift a date.

export function toUtcDate(date: IsoDate): Date {
  return new Date(date);
}

export function toIsoDate(date: Date): IsoDate {
  return new Date(date.getTime()).toISOString().slice(0, 10);
}
