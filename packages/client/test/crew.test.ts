import { describe, expect, test } from "vitest";

import { groupDaysByMonth } from "../src/crew/availability";
import { listMaxRateOptions } from "../src/crew/filter-options";
import { countActiveFilters, parseCrewSearchFilters, toggleBadgeFilter } from "../src/crew/filters";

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

  test("unsets the badge filter when its last badge is removed", () => {
    expect(toggleBadgeFilter({ badges: ["dbs"] }, "dbs").badges).toBeUndefined();
  });

  test("counts each badge as one filter", () => {
    expect(countActiveFilters({ grade: "dit", badges: ["dbs", "union"], query: undefined })).toBe(
      3,
    );
  });

  test("offers a selected maximum rate that is not one of the steps", () => {
    expect(listMaxRateOptions(475_00)).toContainEqual({ value: 475_00, label: "Up to £475" });
  });
});

test("groupDaysByMonth separates the same month of different years", () => {
  const days = [{ date: "2027-03-03" }, { date: "2027-03-31" }, { date: "2028-03-01" }];
  expect(groupDaysByMonth(days)).toEqual([
    { month: "March 2027", days: days.slice(0, 2) },
    { month: "March 2028", days: days.slice(2) },
  ]);
});
