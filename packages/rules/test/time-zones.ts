import { afterEach, beforeEach, describe, vi } from "vitest";

const TIME_ZONES = ["Europe/London", "America/Los_Angeles", "Pacific/Auckland"];

/** Runs the tests of `defineTests` once for each process time zone. */
export function describeInTimeZones(defineTests: (timeZone: string) => void): void {
  describe.each(TIME_ZONES)("with TZ=%s", (timeZone) => {
    beforeEach(() => {
      vi.stubEnv("TZ", timeZone);
    });
    afterEach(() => {
      vi.unstubAllEnvs();
    });
    defineTests(timeZone);
  });
}
