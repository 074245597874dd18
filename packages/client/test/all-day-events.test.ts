import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { toAllDayDate, toAllDayTimes } from "../src/calendar/all-day-events";

/** An ordinary day, then clock changes in the UK, the US, New Zealand and Chile. */
const DATES = ["2027-03-03", "2027-03-28", "2027-10-31", "2027-03-14", "2027-04-04", "2027-09-05"];
const TIME_ZONES = ["Europe/London", "America/Los_Angeles", "Pacific/Auckland", "America/Santiago"];

describe.each(TIME_ZONES)("on a device in %s", (timeZone) => {
  beforeEach(() => void vi.stubEnv("TZ", timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  test("an Android event spans one UTC day", () => {
    expect(toAllDayTimes("2027-03-28", "android")).toEqual({
      startDate: new Date("2027-03-28T00:00:00Z"),
      endDate: new Date("2027-03-29T00:00:00Z"),
      timeZone: "UTC",
      endTimeZone: "UTC",
    });
  });

  test.each(DATES)("an iOS event starts and ends on the local date %s", (date) => {
    const { startDate, endDate } = toAllDayTimes(date, "ios");
    const localDates = [startDate, endDate].map((instant) =>
      instant.toLocaleDateString("sv", { timeZone }),
    );
    expect(localDates).toEqual([date, date]);
  });

  test.each(DATES)("Android's UTC midnight reads as %s", (date) => {
    expect(toAllDayDate(new Date(`${date}T00:00:00Z`), "android")).toBe(date);
  });

  test.each(DATES)("iOS's local midnight reads as %s", (date) => {
    expect(toAllDayDate(new Date(`${date}T00:00:00`), "ios")).toBe(date);
  });
});
