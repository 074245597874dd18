import fc from "fast-check";
import { expect, test } from "vitest";

import {
  addDays,
  addYears,
  countDaysBetween,
  getDateBounds,
  getMonthEnd,
  getMonthStart,
  getWeekdayIndex,
  groupConsecutiveDates,
  listDates,
  sortUniqueDates,
} from "../src/dates";
import { assertProperty, dateArbitrary } from "./properties";
import { describeInTimeZones } from "./time-zones";

const nearbyDatesArbitrary = fc.array(fc.constantFrom(...listDates("2027-03-22", "2027-04-06")), {
  minLength: 1,
});

describeInTimeZones(() => {
  test.each([
    ["2027-03-28", "2027-03-29"],
    ["2027-10-31", "2027-11-01"],
    ["2028-02-28", "2028-02-29"],
    ["2027-12-31", "2028-01-01"],
  ])("the day after %s is %s", (date, expected) => {
    expect(addDays(date, 1)).toBe(expected);
  });

  test("countDaysBetween inverts addDays", () => {
    assertProperty(
      fc.property(dateArbitrary, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
    );
  });

  test.each([
    ["2027-03-01", "2029-03-01"],
    ["2028-02-29", "2030-03-01"],
  ])("two years after %s is %s", (date, expected) => {
    expect(addYears(date, 2)).toBe(expected);
  });

  test.each([
    [0, "2027-01-01"],
    [1, "2027-02-01"],
    [-1, "2026-12-01"],
  ])("the month at offset %i from 31 January starts on %s", (monthOffset, expected) => {
    expect(getMonthStart("2027-01-31", monthOffset)).toBe(expected);
  });

  test.each([
    ["2027-02-10", "2027-02-28"],
    ["2028-02-10", "2028-02-29"],
  ])("the month of %s ends on %s", (date, expected) => {
    expect(getMonthEnd(date)).toBe(expected);
  });

  test("indexes weekdays from Monday", () => {
    expect(listDates("2027-03-01", "2027-03-07").map(getWeekdayIndex)).toEqual([
      0, 1, 2, 3, 4, 5, 6,
    ]);
  });
});

test("ranges cover exactly the given dates", () => {
  assertProperty(
    fc.property(nearbyDatesArbitrary, (dates) => {
      const rangeDates = groupConsecutiveDates(dates).flatMap(({ from, to }) =>
        listDates(from, to),
      );
      expect(rangeDates).toEqual(sortUniqueDates(dates));
    }),
  );
});

test("bounds are the first and last of the sorted dates", () => {
  assertProperty(
    fc.property(nearbyDatesArbitrary, (dates) => {
      const sortedDates = sortUniqueDates(dates);
      expect(getDateBounds(dates)).toEqual({ from: sortedDates[0], to: sortedDates.at(-1) });
    }),
  );
});
