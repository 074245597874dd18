import { expect, test } from "vitest";

import { toKitInput } from "../src/profiles/profile-form";

const BLANK_ROW = { name: " ", dailyHirePence: "" };
const MONITOR_ROW = { name: "Monitor", dailyHirePence: "25" };

test("a blank last kit row is dropped", () => {
  expect(toKitInput([MONITOR_ROW, BLANK_ROW])).toEqual([
    { name: "Monitor", dailyHirePence: 25_00 },
  ]);
});

test("a kit row after a blank one keeps its index", () => {
  expect(toKitInput([BLANK_ROW, MONITOR_ROW])[1]?.name).toBe("Monitor");
});
