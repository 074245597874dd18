import { expect, test } from "vitest";

import { findQuietHoursEnd } from "../src/quiet-hours";

test.each([
  ["just before they start", "2027-02-15T21:59:00Z", undefined],
  ["as they start", "2027-02-15T22:00:00Z", "2027-02-16T08:00:00.000Z"],
  ["after midnight", "2027-02-16T00:05:00Z", "2027-02-16T08:00:00.000Z"],
  ["as they end", "2027-02-16T08:00:00Z", undefined],
  ["on the night that the clocks go forward", "2027-03-27T23:00:00Z", "2027-03-28T07:00:00.000Z"],
])("quiet hours %s (%s) last until %s", (_name, instant, expected) => {
  expect(findQuietHoursEnd(new Date(instant))?.toISOString()).toBe(expected);
});
