import fc from "fast-check";
import { expect, test } from "vitest";

import {
  formatDates,
  formatFullDate,
  formatExpiry,
  formatInstant,
  formatLongDay,
  formatTimeRemaining,
  summariseDates,
} from "../src/date-format";
import { HOUR_MS, MINUTE_MS } from "../src/dates";
import { assertProperty, dateArbitrary } from "./properties";
import { describeInTimeZones } from "./time-zones";

const NOW = new Date("2027-06-30T12:00Z");

describeInTimeZones(() => {
  test("formats a full date as Intl does", () => {
    const formatter = new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeZone: "UTC" });
    assertProperty(
      fc.property(dateArbitrary, (date) => {
        expect(formatFullDate(date)).toBe(formatter.format(new Date(date)));
      }),
    );
  });

  test("formats a long day", () => {
    expect(formatLongDay("2027-03-03")).toBe("Wednesday 3 March");
  });

  test.each([
    [[], ""],
    [["2027-03-08", "2027-03-03", "2027-03-04"], "Wed 3 – Thu 4 March and Mon 8 March"],
    [["2027-03-31", "2027-04-01"], "Wed 31 March – Thu 1 April"],
    [["2027-12-31", "2028-01-01"], "Fri 31 December – Sat 1 January 2028"],
  ])("formats %j as %j", (dates, expected) => {
    expect(formatDates(dates, "2027-03-01")).toBe(expected);
  });

  test("summarises more than three ranges", () => {
    const dates = ["2027-03-01", "2027-03-03", "2027-03-05", "2027-04-23"];
    expect(summariseDates(dates)).toBe("4 days, Mon 1 March – Fri 23 April");
  });

  test.each([
    ["2027-06-29T08:00Z", "yesterday, 09:00"],
    ["2027-06-30T22:59Z", "today, 23:59"],
    ["2027-06-30T23:00Z", "tomorrow, 00:00"],
    ["2028-01-05T09:30Z", "Wed 5 January 2028, 09:30"],
  ])("formats the instant %s as %j", (instant, expected) => {
    expect(formatInstant(new Date(instant), NOW)).toBe(expected);
  });

  test.each([
    ["2027-06-30T23:00Z", "today, 23:59"],
    ["2027-07-01T00:00Z", "tomorrow, 01:00"],
  ])("formats the expiry %s as %j", (instant, expected) => {
    expect(formatExpiry(new Date(instant), NOW)).toBe(expected);
  });
});

test.each([
  [-1, "0 min"],
  [1, "1 min"],
  [59 * MINUTE_MS, "59 min"],
  [HOUR_MS - 1, "1 h"],
  [21.5 * HOUR_MS, "21 h"],
])("formats %i ms remaining as %j", (remainingMs, expected) => {
  expect(formatTimeRemaining(new Date(NOW.getTime() + remainingMs), NOW)).toBe(expected);
});
