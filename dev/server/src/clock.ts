import type { Clock } from "@dailies/core/ports/clock";

export interface MovableClock extends Clock {
  /** Sets the time to `instant`, from which the clock keeps running. */
  setTime(instant: Date): void;
}

export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = instant.getTime() - Date.now();
    },
  };
}
