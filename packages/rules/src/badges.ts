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
