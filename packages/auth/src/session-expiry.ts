import { DAY_MS } from "@dailies/rules/dates";

const IDLE_TIMEOUT_MS = 60 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

/** Returns the expiry of a session that is created or renewed at `now`. */
export function computeSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + IDLE_TIMEOUT_MS);
}

export function isRenewalDue(expiresAt: Date, now: Date): boolean {
  return computeSessionExpiry(now).getTime() - expiresAt.getTime() >= RENEWAL_INTERVAL_MS;
}
