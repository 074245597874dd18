import type { IsoDate } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";

/** The only source of product time. Sign-in codes, rate limits, signatures and retries use system time. */
export interface Clock {
  now(): Date;
}

export function getToday(clock: Clock): IsoDate {
  return toLondonDate(clock.now());
}
