import { expect, test } from "vitest";

import { canPencilDay, DAY_STATES, type DayFacts, getDayState } from "../src/availability";

const FREE_DAY: DayFacts = {
  date: "2027-03-03",
  bookingId: null,
  pencilIds: [],
  isUnavailable: false,
  sourceIds: [],
};

test.each([
  [{}, "free"],
  [{ pencilIds: ["pencil"] }, "pencilled"],
  [{ pencilIds: ["pencil"], isUnavailable: true }, "unavailable"],
  [{ pencilIds: ["pencil"], isUnavailable: true, bookingId: "booking" }, "booked"],
])("a day with %j is %s", (facts, expected) => {
  expect(getDayState({ ...FREE_DAY, ...facts })).toBe(expected);
});

test("only free and pencilled days accept a pencil", () => {
  expect(DAY_STATES.filter(canPencilDay)).toEqual(["free", "pencilled"]);
});
