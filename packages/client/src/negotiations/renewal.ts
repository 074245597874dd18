import type { Pencil } from "@dailies/api/types.gen";
import { formatInstant } from "@dailies/rules/date-format";
import { calculateRenewedExpiry } from "@dailies/rules/negotiations";

/** Formats the expiry after a renewal of `hours`. Returns null if `pencil` cannot be extended. */
export function formatRenewedExpiry(
  { dates, job, expiresAt }: Pencil,
  hours: number,
  now: Date,
): string | null {
  const expiry = calculateRenewedExpiry(
    { dates, callTime: job.callTime, expiresAt: new Date(expiresAt) },
    hours,
    now,
  );
  return expiry && formatInstant(expiry, now);
}
