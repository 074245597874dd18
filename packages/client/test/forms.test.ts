import { expect, test } from "vitest";

import { addDateRange, toggleDate } from "../src/forms/date-selection";
import { assignIssues, listErrorIssues } from "../src/forms/errors";
import { formatMoneyText, parseIntegerText, parseMoneyText } from "../src/forms/text-values";
import { listDefaultUpdates } from "../src/forms/use-default-updates";
import { ApiError } from "../src/http/api-error";

function assignRefusal(fields?: Record<string, string>) {
  const error = new ApiError(400, { code: "invalid", message: "Refused.", fields });
  return assignIssues(listErrorIssues(error), (name) =>
    ["dates", "kit", "kit[0].name"].includes(name),
  );
}

test("a dotted path selects its array field", () => {
  expect(assignRefusal({ "kit.0.name": "Required." })).toEqual({
    fields: { "kit[0].name": "Required." },
  });
});

test("an item's error is shown on its list when the item has no field", () => {
  expect(assignRefusal({ "dates.3": "Booked." })).toEqual({ fields: { dates: "Booked." } });
});

test("an error for a field that is not rendered is shown on the form", () => {
  expect(assignRefusal({ jobId: "Not valid." })).toEqual({ form: "Not valid.", fields: {} });
});

test("a refusal without fields is shown on the form", () => {
  expect(assignRefusal()).toEqual({ form: "Refused.", fields: {} });
});

test.each([
  ["£1,250", 125_000],
  [" ", null],
  ["lots", Number.NaN],
])("money text %j parses to %s", (text, expected) => {
  expect(parseMoneyText(text)).toBe(expected);
});

test.each([
  [" 40 ", 40],
  ["", null],
  ["1e2", Number.NaN],
])("integer text %j parses to %s", (text, expected) => {
  expect(parseIntegerText(text)).toBe(expected);
});

test("a new default updates only a field that the user has not changed", () => {
  const previous = { notes: "", callTimes: { tom: "07:00", sian: "07:00" } };
  const next = { notes: "Gate B", callTimes: { tom: "06:00", sian: "06:00" } };
  const values = { notes: "Bring boots", callTimes: { tom: "07:00", sian: "08:00" } };
  expect(listDefaultUpdates(values, previous, next)).toEqual([
    { name: "callTimes.tom", value: "06:00" },
  ]);
});

test("formatted money text parses to the same amount", () => {
  expect(parseMoneyText(formatMoneyText(125_050))).toBe(125_050);
});

test("toggling a selected date removes it", () => {
  expect(toggleDate(["2027-03-03", "2027-03-04"], "2027-03-03")).toEqual(["2027-03-04"]);
});

test("a range picked backwards adds only its allowed dates", () => {
  const dates = addDateRange(
    ["2027-03-01"],
    ["2027-03-29", "2027-03-27"],
    (date) => date !== "2027-03-28",
  );
  expect(dates).toEqual(["2027-03-01", "2027-03-27", "2027-03-29"]);
});
