import { expect, test } from "vitest";

import { moveDates } from "../src/shoots";

function toMarchDates(days: number[]): string[] {
  return days.map((day) => `2027-03-${String(day).padStart(2, "0")}`);
}

test.each([
  {
    name: "the whole shoot takes every new date",
    dates: [3, 4, 5],
    to: [10, 11, 12, 13],
    expected: [10, 11, 12, 13],
  },
  { name: "day two stays day two", dates: [4], to: [4, 5, 6], expected: [5] },
  { name: "an added day moves no other", dates: [4], to: [2, 3, 4, 5], expected: [4] },
  { name: "a removed last day maps to the new last day", dates: [5], to: [10, 11], expected: [11] },
  {
    name: "a date outside the shoot is unchanged",
    dates: [1, 3],
    to: [10, 11, 12],
    expected: [1, 10],
  },
])("when a shoot moves, $name", ({ dates, to, expected }) => {
  const move = { from: toMarchDates([3, 4, 5]), to: toMarchDates(to), today: "2027-03-01" };
  expect(moveDates(toMarchDates(dates), move)).toEqual(toMarchDates(expected));
});

test.each(["2027-03-03", "2027-03-04"])(
  "on %s, a shoot's remaining days move in order",
  (today) => {
    const move = { from: toMarchDates([3, 4, 5]), to: toMarchDates([10, 11]), today };
    expect(moveDates(toMarchDates([4, 5]), move)).toEqual(toMarchDates([10, 11]));
  },
);
