import { BADGE_NAMES, getBadgeStatus } from "@dailies/rules/badges";
import { formatFullDate } from "@dailies/rules/date-format";
import { toLondonDate } from "@dailies/rules/london-time";

import type { Template, TemplateValues } from "../template";

const UPLOAD_LINK = { path: "/badges", action: "Upload a new document" };

function getBadgeName({ badge }: TemplateValues): string {
  return badge ? BADGE_NAMES[badge.type] : "Badge";
}

function formatExpiry({ badge }: TemplateValues): string {
  return badge?.expiresOn ? formatFullDate(badge.expiresOn) : "its expiry date";
}

function isVerified({ badge, now }: TemplateValues): boolean {
  return (
    badge !== null && badge.isCurrent && getBadgeStatus(badge, toLondonDate(now)) === "verified"
  );
}

export const badgeTemplates = {
  badge_verified: (values) => ({
    title: `${getBadgeName(values)} verified`,
    body: "The badge now shows on your profile, and productions can search for it.",
    path: "/badges",
    action: "View your badges",
    isStale: !isVerified(values),
  }),
  badge_rejected: (values) => ({
    ...UPLOAD_LINK,
    title: `${getBadgeName(values)} could not be verified`,
    // The reason can be sensitive, so it stays out of mail and lock screens.
    body: "Open your badges to see why, and upload a new document.",
    isStale: !values.badge?.isCurrent,
  }),
  badge_expiring: (values) => ({
    ...UPLOAD_LINK,
    title: `${getBadgeName(values)} expires soon`,
    body: `It is valid until ${formatExpiry(values)}. Upload the new document to keep the badge.`,
    isStale: !isVerified(values),
  }),
  badge_expired: (values) => ({
    ...UPLOAD_LINK,
    title: `${getBadgeName(values)} has expired`,
    body: `It was valid until ${formatExpiry(values)}. Upload a current document to show the badge.`,
    isStale: !values.badge?.isCurrent,
  }),
} satisfies Record<string, Template>;
