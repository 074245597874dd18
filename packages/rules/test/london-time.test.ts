import fc from "fast-check";
import { expect, test } from "vitest";

import { listDates } from "../src/dates";
import { toLondonDate, toLondonInstant, toLondonTime } from "../src/london-time";
import { assertProperty, dateArbitrary, instantArbitrary } from "./properties";
import { describeInTimeZones } from "./time-zones";

// The Swedish locale formats as "YYYY-MM-DD HH:MM".
const referenceFormatter = new Intl.DateTimeFormat("sv-SE", {
  timeZone: "Europe/London",
  dateStyle: "short",
  timeStyle: "short",
});

function formatWallClock(instant: Date): string {
  return `${toLondonDate(instant)} ${toLondonTime(instant)}`;
}

describeInTimeZones((timeZone) => {
  test("the process uses the time zone", () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  test("London time agrees with Intl at any instant", () => {
    assertProperty(
      fc.property(instantArbitrary, (instant) => {
        expect(formatWallClock(instant)).toBe(referenceFormatter.format(instant));
      }),
    );
  });

  test("London time agrees with Intl around every clock change from 2003 to 2060", () => {
    const instants = Array.from({ length: 58 }, (_, index) => 2003 + index)
      .flatMap((year) => [`${year}-03`, `${year}-10`])
      .flatMap((month) => listDates(`${month}-25`, `${month}-31`))
      .flatMap((date) => [new Date(`${date}T00:59:59.999Z`), new Date(`${date}T01:00:00Z`)]);
    expect(instants.map(formatWallClock)).toEqual(
      instants.map((instant) => referenceFormatter.format(instant)),
    );
  });

  test("converts a wall-clock time to the instant that shows it", () => {
    const timeArbitrary = fc.constantFrom("00:00", "00:59", "02:00", "07:30", "23:59");
    assertProperty(
      fc.property(dateArbitrary, timeArbitrary, (date, time) => {
        expect(referenceFormatter.format(toLondonInstant(date, time))).toBe(`${date} ${time}`);
      }),
    );
  });

  test.each([
    ["2027-03-28", "00:59", "2027-03-28T00:59Z"],
    ["2027-03-28", "01:30", "2027-03-28T01:30Z"],
    ["2027-03-28", "02:00", "2027-03-28T01:00Z"],
    ["2027-10-31", "00:59", "2027-10-30T23:59Z"],
    ["2027-10-31", "01:30", "2027-10-31T00:30Z"],
    ["2027-10-31", "02:00", "2027-10-31T02:00Z"],
  ])("resolves %s %s, at a clock change, to %s", (date, time, expected) => {
    expect(toLondonInstant(date, time)).toEqual(new Date(expected));
  });
});
