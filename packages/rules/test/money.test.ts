import fc from "fast-check";
import { expect, test } from "vitest";

import { formatMoney, formatRate, parsePounds } from "../src/money";
import { assertProperty } from "./properties";

const penceArbitrary = fc.nat();

test.each([
  ["£1,250", 125_000],
  ["450.5", 45_050],
  [" £ 19.99 ", 1999],
  ["450.", 45_000],
  ["0", 0],
])("the amount %j is %i pence", (text, expected) => {
  expect(parsePounds(text)).toBe(expected);
});

test.each(["", "£", "-5", "1,25", "450,50", "1.234", "1e3", "$450", "4 50"])(
  "%j is not an amount",
  (text) => {
    expect(parsePounds(text)).toBeNull();
  },
);

test("formats money as Intl does", () => {
  const formatter = new Intl.NumberFormat("en-GB", { style: "currency", currency: "GBP" });
  assertProperty(
    fc.property(penceArbitrary, (pence) => {
      expect(formatMoney(pence)).toBe(formatter.format(pence / 100));
    }),
  );
});

test("parses every formatted rate to the same pence", () => {
  assertProperty(
    fc.property(penceArbitrary, (pence) => {
      expect(parsePounds(formatRate(pence))).toBe(pence);
    }),
  );
});

test.each([
  [48_000, "£480"],
  [32_250, "£322.50"],
  [-105, "−£1.05"],
])("formats the rate %i as %s", (pence, expected) => {
  expect(formatRate(pence)).toBe(expected);
});
