import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays, HOUR_MS } from "../src/dates";
import { toLondonDate } from "../src/london-time";
import {
  calculatePencilExpiry,
  canTransitionPencil,
  EXPIRY_HOURS,
  formatPencilRank,
  getPencilStatus,
  PENCIL_STATUSES,
} from "../src/pencils";
import { assertProperty, instantArbitrary } from "./properties";
import { describeInTimeZones } from "./time-zones";

const EXPIRES_AT = new Date("2027-03-02T12:00Z");

describeInTimeZones(() => {
  test.each([
    ["24 hours over the spring change", "2027-03-27T12:00Z", "2027-04-10", "2027-03-28T12:00Z"],
    ["24 hours over the autumn change", "2027-10-30T12:00Z", "2027-11-10", "2027-10-31T12:00Z"],
    ["the midnight of 28 March", "2027-03-27T12:00Z", "2027-03-28", "2027-03-28T00:00Z"],
    ["the midnight of 29 March", "2027-03-28T12:00Z", "2027-03-29", "2027-03-28T23:00Z"],
    ["the midnight of 1 July", "2027-06-30T12:00Z", "2027-07-01", "2027-06-30T23:00Z"],
    ["the midnight of 31 October", "2027-10-30T12:00Z", "2027-10-31", "2027-10-30T23:00Z"],
    ["the midnight of 1 November", "2027-10-31T12:00Z", "2027-11-01", "2027-11-01T00:00Z"],
    ["the call time for same-day cover", "2027-06-30T23:00Z", "2027-07-01", "2027-07-01T07:00Z"],
  ])("expiry uses %s", (_name, now, date, expected) => {
    const offer = { dates: [date], callTime: "08:00", expiresInHours: 24 };
    expect(calculatePencilExpiry(offer, new Date(now))).toEqual(new Date(expected));
  });

  test.each([
    ["today without a call time", "2027-07-01", null],
    ["today at the call time", "2027-07-01", "08:00"],
    ["a past date", "2027-06-30", "23:00"],
  ])("there is no expiry for %s", (_name, date, callTime) => {
    const offer = { dates: [date], callTime, expiresInHours: 24 };
    expect(calculatePencilExpiry(offer, new Date("2027-07-01T07:00Z"))).toBeNull();
  });

  test("a pencil for a future date expires within its hours and before that date", () => {
    assertProperty(
      fc.property(
        instantArbitrary,
        fc.integer({ min: 1, max: 5 }),
        fc.constantFrom(...EXPIRY_HOURS),
        (now, dayCount, expiresInHours) => {
          const firstDate = addDays(toLondonDate(now), dayCount);
          const offer = {
            dates: [addDays(firstDate, 3), firstDate],
            callTime: null,
            expiresInHours,
          };
          const expiryMs = calculatePencilExpiry(offer, now)!.getTime();
          expect(expiryMs).toBeGreaterThan(now.getTime());
          expect(expiryMs).toBeLessThanOrEqual(now.getTime() + expiresInHours * HOUR_MS);
          expect(toLondonDate(new Date(expiryMs - 1)) < firstDate).toBe(true);
        },
      ),
    );
  });
});

test.each([
  ["accept", ["offered"]],
  ["decline", ["offered", "held"]],
  ["release", ["offered", "held"]],
  ["expire", ["offered", "held"]],
  ["book", ["held"]],
] as const)("a pencil allows %s only from %j", (transition, expected) => {
  expect(PENCIL_STATUSES.filter((status) => canTransitionPencil(status, transition))).toEqual(
    expected,
  );
});

test.each([
  ["offered", "expired"],
  ["held", "expired"],
  ["booked", "booked"],
  ["declined", "declined"],
  ["released", "released"],
] as const)("at expiresAt, the status %s reads as %s", (status, expected) => {
  expect(getPencilStatus({ status, expiresAt: EXPIRES_AT, isCapturing: false }, EXPIRES_AT)).toBe(
    expected,
  );
});

test("a pencil is open one millisecond before expiresAt", () => {
  const now = new Date(EXPIRES_AT.getTime() - 1);
  expect(getPencilStatus({ status: "held", expiresAt: EXPIRES_AT, isCapturing: false }, now)).toBe(
    "held",
  );
});

test("a pencil does not expire during capture", () => {
  expect(
    getPencilStatus({ status: "held", expiresAt: EXPIRES_AT, isCapturing: true }, EXPIRES_AT),
  ).toBe("held");
});

test.each([
  [1, "first pencil"],
  [3, "third pencil"],
  [4, "4th pencil"],
])("formats rank %i as %j", (rank, expected) => {
  expect(formatPencilRank(rank)).toBe(expected);
});
