import { describe, expect, test } from "vitest";

import { listDates } from "@dailies/rules/dates";
import { calculatePrice } from "@dailies/rules/pricing";

import { ApiError } from "../src/http/api-error";
import { formatPayeeCaption, getPaymentNotice } from "../src/payments/confirmation";
import {
  buildCombinedTable,
  buildCostTable,
  buildEarningsTable,
  buildItemisedTable,
} from "../src/payments/price-lines";
import { describePayment } from "../src/payments/results";
import { buildBooking, buildPencil, NOW } from "./support/records";

function sumLines(lines: readonly { pence: number | null }[]): number {
  return lines.reduce((sum, line) => sum + (line.pence ?? 0), 0);
}

describe("price tables", () => {
  const terms = {
    dates: listDates("2027-03-01", "2027-04-09"),
    dayRatePence: 333_35,
    kit: [{ name: "Focus kit", dailyHirePence: 75_00 }],
  };
  const pricedTerms = { ...terms, price: calculatePrice(terms, { isVatRegistered: true }) };

  test("the production's lines add up to the amount charged", () => {
    expect(sumLines(buildCostTable(pricedTerms).groups.flat())).toBe(pricedTerms.price.totalPence);
  });

  test("crew receive days, kit and VAT with no commission", () => {
    expect(buildEarningsTable(pricedTerms)).toEqual({
      groups: [
        [
          { label: "40 days × £333.35", pence: 13_334_00 },
          { label: "Focus kit, 40 days", pence: 3_000_00 },
          { label: "VAT (20%)", pence: 3_266_80 },
        ],
      ],
      totalLabel: "You receive",
      totalPence: 19_600_80,
    });
  });

  test("VAT on some of several bookings states how many", () => {
    const { groups } = buildCombinedTable([pricedTerms.price, buildPencil().price]);

    expect(groups.flat()).toContainEqual({ label: "VAT (20%) on 1 booking", pence: 3_266_80 });
  });

  test("VAT on all of several bookings states no count", () => {
    const { groups } = buildCombinedTable([pricedTerms.price, pricedTerms.price]);

    expect(groups.flat()).toContainEqual({ label: "VAT (20%)", pence: 6_533_60 });
  });

  const kit = Array.from({ length: 100 }, () => ({ name: "Lens", dailyHirePence: 10_00 }));
  const largeKitTerms = {
    ...terms,
    kit,
    price: calculatePrice({ ...terms, kit }, { isVatRegistered: false }),
  };

  test("a long kit list is one line", () => {
    expect(buildEarningsTable(largeKitTerms).groups.flat()).toEqual([
      { label: "40 days × £333.35", pence: 13_334_00 },
      { label: "100 kit items, 40 days", pence: 40_000_00 },
    ]);
  });

  test.each([
    { isExpanded: false, lineCount: 5 },
    { isExpanded: true, lineCount: 140 },
  ])("a breakdown of $lineCount lines adds up to the subtotal", ({ isExpanded, lineCount }) => {
    const [lines] = buildItemisedTable(largeKitTerms, "2027-02-15", { isExpanded }).groups;

    expect(lines).toHaveLength(lineCount);
    expect(sumLines(lines!)).toBe(largeKitTerms.price.subtotalPence);
  });
});

test.each([
  ["Brand film", "1st AC · Brand film"],
  ["1st AC, studio shoot", "1st AC, studio shoot"],
])("the payee caption for %s names the grade once", (title, expectedCaption) => {
  const job = { ...buildPencil().job, title };

  expect(formatPayeeCaption(buildPencil({ job }))).toBe(expectedCaption);
});

describe("a payment's result", () => {
  test("offers a retry after a cancelled card page", () => {
    const result = describePayment(
      { booking: buildBooking(), outcome: "cancelled", problem: null },
      NOW,
    );

    expect(result).toMatchObject({ title: "Payment cancelled", nextStep: "retry" });
  });

  test("offers no retry while the payment is processing", () => {
    const result = describePayment(
      { booking: buildBooking(), outcome: "processing", problem: null },
      NOW,
    );

    expect(result).toMatchObject({ kind: "processing", nextStep: null });
  });

  test("offers no retry once a declined card's pencil has expired", () => {
    const booking = buildBooking({
      status: "cancelled",
      pencil: buildPencil({ status: "expired" }),
    });

    expect(describePayment({ booking, outcome: "declined", problem: null }, NOW)).toMatchObject({
      description: "This pencil is no longer held.",
      nextStep: "pencil",
    });
  });

  test("leads to the booking when a later checkout paid for it", () => {
    const booking = buildBooking({ status: "paid" });

    expect(describePayment({ booking, outcome: "not_charged", problem: null }, NOW)).toMatchObject({
      title: "Already booked",
      nextStep: "booking",
    });
  });
});

test("a refusal is no longer shown once the booking stops reporting its problem", () => {
  const error = new ApiError(409, {
    code: "payouts_incomplete",
    message: "Crew payout setup incomplete",
  });

  expect(getPaymentNotice(buildBooking({ paymentProblem: null }), error)).toBeNull();
});

test("a failed attempt is shown even while payouts are incomplete", () => {
  const booking = buildBooking({
    paymentProblem: { code: "payouts_incomplete", message: "Crew payout setup incomplete" },
  });
  const error = new ApiError(null, { code: "OFFLINE", message: "You’re offline." });
  expect(getPaymentNotice(booking, error)?.title).toBe("You’re offline.");
});
