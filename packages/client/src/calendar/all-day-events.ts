import { addDays, type IsoDate, MINUTE_MS, toIsoDate } from "@dailies/rules/dates";

// Android stores an all-day event from one UTC midnight to the next. iOS takes its days from the
// device's time zone, and includes the day of `endDate`.

interface AllDayTimes {
  startDate: Date;
  endDate: Date;
  timeZone?: string;
  endTimeZone?: string;
}

/** `platform` is React Native's `Platform.OS`. */
export function toAllDayTimes(date: IsoDate, platform: string): AllDayTimes {
  if (platform === "android") {
    return {
      startDate: new Date(date),
      endDate: new Date(addDays(date, 1)),
      timeZone: "UTC",
      endTimeZone: "UTC",
    };
  }
  // Some time zones skip midnight when their clocks change.
  const localNoon = new Date(`${date}T12:00:00`);
  return { startDate: localNoon, endDate: localNoon };
}

export function toAllDayDate(startDate: Date, platform: string): IsoDate {
  const offsetMinutes = platform === "android" ? 0 : startDate.getTimezoneOffset();
  return toIsoDate(startDate.getTime() - offsetMinutes * MINUTE_MS);
}
