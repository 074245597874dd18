import fc from "fast-check";
import { expect, test } from "vitest";

import { formatCount, formatInteger, formatList, formatOrdinal, getInitials } from "../src/text";
import { assertProperty } from "./properties";

test("formats integers as Intl does", () => {
  assertProperty(
    fc.property(fc.integer(), (value) => {
      expect(formatInteger(value)).toBe(value.toLocaleString("en-GB"));
    }),
  );
});

test("formats lists as Intl does", () => {
  const formatter = new Intl.ListFormat("en-GB");
  assertProperty(
    fc.property(fc.array(fc.string({ minLength: 1 })), (items) => {
      expect(formatList(items)).toBe(formatter.format(items));
    }),
  );
});

test("formats ordinals by Intl's plural rules", () => {
  const rules = new Intl.PluralRules("en-GB", { type: "ordinal" });
  const suffixes: Record<string, string> = { one: "st", two: "nd", few: "rd", other: "th" };
  assertProperty(
    fc.property(fc.nat(1200), (value) => {
      expect(formatOrdinal(value)).toBe(`${value}${suffixes[rules.select(value)]}`);
    }),
  );
});

test.each([
  [0, "0 days"],
  [1, "1 day"],
  [1200, "1,200 days"],
])("formats the count %i as %j", (count, expected) => {
  expect(formatCount(count, "day")).toBe(expected);
});

test.each([
  ["Sam", "S"],
  [" sam de la cruz ", "SC"],
  ["Émile (Zed)", "ÉZ"],
  ["🎬", ""],
  ["", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
