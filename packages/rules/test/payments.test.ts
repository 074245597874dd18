import { expect, test } from "vitest";

import {
  canTransitionPayment,
  getPaymentOutcome,
  PAYMENT_STATUSES,
  PAYMENT_TRANSITIONS,
} from "../src/payments";

test.each([
  ["startCapture", "open", "capturing"],
  ["finishCapture", "capturing", "captured"],
  ["abortCapture", "capturing", "voiding"],
  ["startVoid", "open", "voiding"],
  ["finishVoid", "voiding", "voided"],
  ["startRefund", "captured", "refunding"],
  ["finishRefund", "refunding", "refunded"],
  ["abortRefund", "refunding", "captured"],
] as const)("%s moves a payment only from %s to %s", (transition, from, to) => {
  expect(PAYMENT_STATUSES.filter((status) => canTransitionPayment(status, transition))).toEqual([
    from,
  ]);
  expect(PAYMENT_TRANSITIONS[transition].to).toBe(to);
});

test.each([
  ["open", null, "pending"],
  ["open", "declined", "declined"],
  ["open", "cancelled", "cancelled"],
  ["capturing", "declined", "processing"],
  ["captured", "declined", "paid"],
  ["voiding", null, "not_charged"],
  ["voided", null, "not_charged"],
  ["refunded", null, "paid"],
] as const)(
  "a payment that is %s with failed attempt %s has the outcome %s",
  (status, failedAttempt, expected) => {
    expect(getPaymentOutcome({ status, failedAttempt })).toBe(expected);
  },
);
