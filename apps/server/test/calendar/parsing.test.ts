import { expect, test } from "vitest";

import { parseBusyDates } from "@dailies/core/calendar-sources/ics/parse";
import { PARSER_COMMAND_ARGUMENTS } from "@dailies/dev-server/outside-calendars";
import { listDates } from "@dailies/rules/dates";

import { createCalendarParser } from "../../src/adapters/calendar-parser";
import { buildAllDayCalendar, buildCalendar, readFixture } from "./helpers";

const RANGE = { from: "2027-02-15", to: "2029-02-15" };
const WORK_DAY = ["DTSTART:20270301T090000", "DURATION:PT8H"];

function parseEvents(...events: string[][]) {
  return parseBusyDates(buildCalendar(...events), RANGE);
}

test.each([
  [
    "google",
    "2027-03-03 2027-03-04 2027-03-05 2027-03-09 2027-03-24 2027-03-30 2027-04-06 2027-07-02",
    "2027-03-13",
  ],
  ["apple", "2027-03-08 2027-03-17 2028-02-29", "2027-04-12 2027-04-13"],
  ["outlook", "2027-03-03 2027-03-08 2027-03-11 2027-04-02 2027-04-15 2027-04-23", "2027-03-19"],
])("the parser reads a file in the style of %s", (name, dates, freeDates) => {
  expect(parseBusyDates(readFixture(name), RANGE)).toEqual({
    dates: dates.split(" "),
    freeDates: freeDates.split(" "),
    unreadableEventCount: 0,
  });
});

test.each([
  ["separate events add up to four hours", "T140000", ["2027-03-01"]],
  ["overlapping time counts once", "T100000", []],
])("%s", (_, secondStart, expectedDates) => {
  const result = parseEvents(
    ["DTSTART:20270301T090000", "DURATION:PT2H"],
    [`DTSTART:20270301${secondStart}`, "DURATION:PT2H"],
  );
  expect(result?.dates).toEqual(expectedDates);
});

test.each([
  ["a rule that never ends", ["DTSTART;VALUE=DATE:19900101", "RRULE:FREQ=DAILY"]],
  ["an event that spans centuries", ["DTSTART:19000101T000000Z", "DTEND:29000101T000000Z"]],
])("%s is read for two years", (_, event) => {
  expect(parseEvents(event)?.dates).toEqual(listDates(RANGE.from, RANGE.to));
});

test.each(["SECONDLY", "DAILY", "YEARLY"])(
  "a %s rule that never matches adds nothing",
  (frequency) => {
    const result = parseEvents([...WORK_DAY, `RRULE:FREQ=${frequency};BYMONTH=2;BYMONTHDAY=30`]);
    expect(result).toMatchObject({ dates: ["2027-03-01"], unreadableEventCount: 0 });
  },
);

test.each([
  [
    "moves",
    ["DTSTART:20270310T090000", "DURATION:PT8H"],
    ["2027-03-01", "2027-03-10", "2027-03-17"],
  ],
  ["cancels", ["STATUS:CANCELLED"], ["2027-03-01"]],
])("RANGE=THISANDFUTURE %s every later instance", (_, overrideLines, expectedDates) => {
  const result = parseEvents(
    ["UID:1", ...WORK_DAY, "RRULE:FREQ=WEEKLY;COUNT=3"],
    ["UID:1", "RECURRENCE-ID;RANGE=THISANDFUTURE:20270308T090000", ...overrideLines],
  );
  expect(result?.dates).toEqual(expectedDates);
});

test("a cancelled instance is removed from its series", () => {
  const result = parseEvents(
    ["UID:1", ...WORK_DAY, "RRULE:FREQ=DAILY;COUNT=3"],
    ["UID:1", "RECURRENCE-ID:20270302T090000Z", "STATUS:CANCELLED"],
  );
  expect(result?.dates).toEqual(["2027-03-01", "2027-03-03"]);
});

test.each([
  [
    "a DATE exception in a timed series",
    ["RRULE:FREQ=DAILY;UNTIL=20270303", "EXDATE;VALUE=DATE:20270302"],
  ],
  ["an added date", ["RDATE:20270303T090000"]],
  ["an added period", ["RDATE;VALUE=PERIOD:20270302T090000Z/PT1H,20270303T090000Z/PT5H"]],
])("the parser reads %s", (_, lines) => {
  expect(parseEvents([...WORK_DAY, ...lines])?.dates).toEqual(["2027-03-01", "2027-03-03"]);
});

test("the parser reads an all-day date that has no VALUE parameter", () => {
  expect(parseEvents(["DTSTART:20270301", "DTEND:20270302"])?.dates).toEqual(["2027-03-01"]);
});

test("the parser reads an iCloud event whose address has unfolded lines", () => {
  const location = [
    "X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-TITLE=Pinewood Road",
    "Iver",
    "SL0 0NH",
    "United Kingdom:geo:51.5,-0.5",
  ];
  expect(parseEvents([...location, ...WORK_DAY])?.dates).toEqual(["2027-03-01"]);
});

test.each(["20270603T235959Z", "20270603T225959Z", "20270602T230000Z"])(
  "an all-day series until %s ends on 3 June",
  (until) => {
    const result = parseEvents(["DTSTART;VALUE=DATE:20270601", `RRULE:FREQ=DAILY;UNTIL=${until}`]);
    expect(result?.dates.at(-1)).toBe("2027-06-03");
  },
);

test("the parser reads every calendar in one file", () => {
  const text = buildAllDayCalendar("2027-03-28") + buildAllDayCalendar("2027-10-31");
  expect(parseBusyDates(text, RANGE)?.dates).toEqual(["2027-03-28", "2027-10-31"]);
});

test.each([
  ["a malformed start", ["DTSTART:tomorrow"]],
  ["a rule that repeats every second", ["DTSTART:20270401T090000", "RRULE:FREQ=SECONDLY"]],
])("an event with %s is counted as unreadable", (_, event) => {
  expect(parseEvents(WORK_DAY, event)).toMatchObject({
    dates: ["2027-03-01"],
    unreadableEventCount: 1,
  });
});

test.each([
  ["an empty file", ""],
  ["a web page", "<!doctype html>\n<title>Sign in</title>"],
  ["a truncated file", readFixture("google").slice(0, 900)],
])("%s is not a calendar", (_, text) => {
  expect(parseBusyDates(text, RANGE)).toBeNull();
});

test("the parser process refuses a file that is not a calendar", async () => {
  const parser = createCalendarParser({ commandArguments: PARSER_COMMAND_ARGUMENTS });
  const result = parser.parseCalendar(Buffer.from("<!doctype html>"), RANGE);
  await expect(result).rejects.toMatchObject({ failure: "invalid" });
});

test("the parser process is killed at its timeout", async () => {
  const parser = createCalendarParser({ commandArguments: PARSER_COMMAND_ARGUMENTS, timeoutMs: 1 });
  const result = parser.parseCalendar(Buffer.from(readFixture("google")), RANGE);
  await expect(result).rejects.toMatchObject({ failure: "too_complex" });
});
