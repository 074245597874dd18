import fc from "fast-check";
import { expect, test } from "vitest";

import { calculateDistanceMiles, EARTH_RADIUS_MILES, formatDistance } from "../src/distance";
import { assertProperty } from "./properties";

const pointArbitrary = fc.record({
  lat: fc.integer({ min: 49e6, max: 61e6 }).map((microdegrees) => microdegrees / 1e6),
  lng: fc.integer({ min: -9e6, max: 2e6 }).map((microdegrees) => microdegrees / 1e6),
});

test("London is 163 miles from Manchester", () => {
  const london = { lat: 51.5074, lng: -0.1278 };
  const manchester = { lat: 53.4808, lng: -2.2426 };
  expect(calculateDistanceMiles(london, manchester)).toBeCloseTo(163, 0);
});

test("a point is zero miles from itself", () => {
  assertProperty(
    fc.property(pointArbitrary, (point) => {
      expect(calculateDistanceMiles(point, point)).toBe(0);
    }),
  );
});

test("distance is symmetric", () => {
  assertProperty(
    fc.property(pointArbitrary, pointArbitrary, (from, to) => {
      expect(calculateDistanceMiles(from, to)).toBeCloseTo(calculateDistanceMiles(to, from), 8);
    }),
  );
});

test("antipodes are half a circumference apart", () => {
  assertProperty(
    fc.property(pointArbitrary, (point) => {
      const antipode = { lat: -point.lat, lng: point.lng + 180 };
      expect(calculateDistanceMiles(point, antipode)).toBeCloseTo(Math.PI * EARTH_RADIUS_MILES);
    }),
  );
});

test.each([
  [0, "under a mile"],
  [1, "1 mile"],
  [12, "12 miles"],
])("formats %i miles as %j", (miles, expected) => {
  expect(formatDistance(miles)).toBe(expected);
});
