import fc from "fast-check";
import { expect, test } from "vitest";

import { listDates } from "../src/dates";
import { LIMITS } from "../src/limits";
import { calculatePayeePence, calculatePrice } from "../src/pricing";
import { assertProperty, dateArbitrary } from "./properties";

const WITH_VAT = { isVatRegistered: true };
const WITHOUT_VAT = { isVatRegistered: false };
const THREE_DATES = listDates("2027-03-03", "2027-03-05");

const termsArbitrary = fc.record({
  dates: fc.uniqueArray(dateArbitrary, { minLength: 1, maxLength: LIMITS.jobDateCount }),
  dayRatePence: fc.integer({ min: LIMITS.minDayRatePence, max: LIMITS.maxDayRatePence }),
  kit: fc.array(fc.record({ name: fc.string(), dailyHirePence: fc.nat(LIMITS.maxKitHirePence) })),
});

test.each([
  [333_35, 33_34],
  [333_34, 33_33],
])("rounds the commission on %i pence to %i", (dayRatePence, expected) => {
  const terms = { dates: ["2027-03-03"], dayRatePence, kit: [] };
  expect(calculatePrice(terms, WITHOUT_VAT).commissionPence).toBe(expected);
});

test("rounds the commission once per booking", () => {
  const terms = { dates: THREE_DATES, dayRatePence: 333_35, kit: [] };
  expect(calculatePrice(terms, WITHOUT_VAT).commissionPence).toBe(100_01);
});

test("charges kit for each day, and VAT on the subtotal", () => {
  const kit = [
    { name: "Monitor", dailyHirePence: 50_00 },
    { name: "Cart", dailyHirePence: 30_00 },
  ];
  expect(calculatePrice({ dates: THREE_DATES, dayRatePence: 400_00, kit }, WITH_VAT)).toEqual({
    subtotalPence: 1440_00,
    vatPence: 288_00,
    commissionPence: 144_00,
    totalPence: 1872_00,
  });
});

test("charges a tenth of the subtotal as commission, with or without VAT", () => {
  assertProperty(
    fc.property(termsArbitrary, fc.boolean(), (terms, isVatRegistered) => {
      const price = calculatePrice(terms, { isVatRegistered });
      expect(price.commissionPence).toBe(Math.round(price.subtotalPence / 10));
    }),
  );
});

test("charges no VAT for crew who are not registered", () => {
  assertProperty(
    fc.property(termsArbitrary, (terms) => {
      expect(calculatePrice(terms, WITHOUT_VAT).vatPence).toBe(0);
    }),
  );
});

test("splits the whole total between the payee and the operator", () => {
  assertProperty(
    fc.property(termsArbitrary, fc.boolean(), (terms, isVatRegistered) => {
      const price = calculatePrice(terms, { isVatRegistered });
      expect(calculatePayeePence(price) + price.commissionPence).toBe(price.totalPence);
    }),
  );
});
