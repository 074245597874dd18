/** The only source of product time. Sign-in codes, rate limits, signatures and retries use system time. */
export interface Clock {
  now(): Date;
}
