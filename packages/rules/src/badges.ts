import type { IsoDate } from "./dates";

export const BADGE_TYPES = ["insurance", "dbs", "union", "licence"] as const;
export type BadgeType = (typeof BADGE_TYPES)[number];

export const BADGE_STATUSES = ["none", "pending", "verified", "rejected", "expired"] as const;
export type BadgeStatus = (typeof BADGE_STATUSES)[number];

/** Labels for a verified badge on a search row or filter. */
export const BADGE_LABELS: Record<BadgeType, string> = {
  insurance: "Insured",
  dbs: "DBS",
  union: "Union",
  licence: "Licence",
};

export const BADGE_NAMES: Record<BadgeType, string> = {
  insurance: "Insurance",
  dbs: "DBS check",
  union: "Union card",
  licence: "Licence",
};

/** A badge's owner is reminded this many days before its expiry date. */
export const BADGE_REMINDER_DAYS = 30;

export function isExpiryOptional(type: BadgeType): boolean {
  return type === "dbs";
}

/** Returns the status on `today`, whether or not the nightly task has recorded the expiry. */
export function getBadgeStatus(
  { status, expiresOn }: { status: BadgeStatus; expiresOn: IsoDate | null },
  today: IsoDate,
): BadgeStatus {
  const canExpire = status === "pending" || status === "verified";
  return canExpire && expiresOn !== null && expiresOn < today ? "expired" : status;
}
