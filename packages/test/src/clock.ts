import type { MovableClock } from "@dailies/dev-server/clock";

/**
 * Advances one millisecond on each read and never with real time, so that records keep their
 * order and no result depends on the machine's speed.
 */
export function createTestClock(startTime: Date): MovableClock {
  let timeMs = startTime.getTime();
  return {
    now: () => new Date(timeMs++),
    setTime(instant) {
      timeMs = instant.getTime();
    },
  };
}
