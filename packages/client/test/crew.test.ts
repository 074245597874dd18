import { describe, expect, test } from "vitest";

import type { DayState } from "@dailies/rules/availability";
import { addDays } from "@dailies/rules/dates";

import { buildAvailabilityBar, formatDayRange, groupDaysByMonth } from "../src/crew/availability";
import { listMaxRateOptions } from "../src/crew/filter-options";
import { countActiveFilters, parseCrewSearchFilters, toggleBadgeFilter } from "../src/crew/filters";
import { getNoMatchesText } from "../src/crew/labels";
import { findOwnPencils } from "../src/crew/own-pencils";
import { buildPencil } from "./support/records";

describe("crew filters", () => {
  test("keeps well-formed URL parameters", () => {
    const params = {
      grade: "1st-ac",
      badges: ["dbs"],
      maxRatePence: 500_00,
      dates: ["2027-03-03"],
    };
    expect(parseCrewSearchFilters(params)).toEqual(params);
  });

  test("drops malformed URL parameters", () => {
    const params = { grade: "", badges: ["gold"], maxRatePence: -1, dates: ["2027-13-01", 3] };
    expect(parseCrewSearchFilters(params)).toEqual({});
  });

  test("drops a day that its month does not have", () => {
    expect(parseCrewSearchFilters({ dates: ["2027-02-30"] })).toEqual({});
  });

  test("unsets the badge filter when its last badge is removed", () => {
    expect(toggleBadgeFilter({ badges: ["dbs"] }, "dbs").badges).toBeUndefined();
  });

  test("counts each badge as one filter", () => {
    expect(countActiveFilters({ grade: "dit", badges: ["dbs", "union"], query: undefined })).toBe(
      3,
    );
  });

  test("suggests removing a filter only when one is set besides the search text", () => {
    expect(getNoMatchesText({ query: "Tom" }).clearLabel).toBe("Clear search");
    expect(getNoMatchesText({ query: "Tom", grade: "dit" }).clearLabel).toBe("Clear filters");
  });

  test("offers a selected maximum rate that is not one of the steps", () => {
    expect(listMaxRateOptions(475_00)).toContainEqual({ value: 475_00, label: "Up to £475" });
  });
});

test("days in the same month of different years are grouped apart", () => {
  const days = [{ date: "2027-03-03" }, { date: "2027-03-31" }, { date: "2028-03-01" }];
  expect(groupDaysByMonth(days)).toEqual([
    { month: "March 2027", days: days.slice(0, 2) },
    { month: "March 2028", days: days.slice(2) },
  ]);
});

function buildDays(...states: DayState[]) {
  return states.map((state, index) => ({
    date: addDays("2027-03-03", index),
    state,
    pencilCount: 0,
  }));
}

describe("the availability bar", () => {
  const bar = buildAvailabilityBar(buildDays("free", "booked", "booked", "free", "unavailable"));

  test("has a segment for each run of days", () => {
    expect(bar.segments.map(({ dayCount }) => dayCount)).toEqual([1, 2, 1, 1]);
  });

  test("names every day that is not free", () => {
    expect(bar).toMatchObject({
      headline: "Free on 2 of 5 days",
      exceptions: ["Booked Thu 4 – Fri 5 March", "Unavailable Sun 7 March"],
    });
  });
});

describe("a production's own pencil", () => {
  const pencil = buildPencil();

  test.each([
    ["booked", pencil],
    ["free", undefined],
  ] as const)(
    "covers the job only if the remaining day (%s) cannot be offered",
    (state, expected) => {
      const crew = {
        userId: pencil.crewUserId,
        availability: buildDays("pencilled", "pencilled", state),
      };
      expect(findOwnPencils(crew, [pencil]).coveringPencil).toBe(expected);
    },
  );
});

test("part of a month is named by its first and last day", () => {
  expect(formatDayRange(buildDays("free", "booked", "free"), "2027-03-01")).toBe(
    "Wed 3 – Fri 5 March",
  );
});
