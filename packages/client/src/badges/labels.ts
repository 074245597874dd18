import type { Badge, CrewProfile } from "@dailies/api/types.gen";
import { BADGE_NAMES, BADGE_REMINDER_DAYS, type BadgeType } from "@dailies/rules/badges";
import { formatFullDate } from "@dailies/rules/date-format";
import { countDaysBetween, type IsoDate } from "@dailies/rules/dates";
import { formatMegabytes, LIMITS } from "@dailies/rules/limits";

export const BADGE_LABELS = {
  introduction: "Productions search for verified badges. Only our staff see your documents.",
  document: "Document",
  documentHint: `A photo or a PDF, up to ${formatMegabytes(LIMITS.uploadBytes)}.`,
  expiryDate: "Expiry date",
  submit: "Send for checking",
};

const BADGE_STATUS_TAGS = {
  none: { label: "Not added", tone: "neutral" },
  pending: { label: "Pending", tone: "primary" },
  verified: { label: "Verified", tone: "free" },
  rejected: { label: "Rejected", tone: "danger" },
  expired: { label: "Expired", tone: "danger" },
} as const;

export const DOCUMENT_DESCRIPTIONS: Record<BadgeType, string> = {
  insurance: "Your public liability certificate or policy schedule.",
  dbs: "Your basic, standard or enhanced DBS certificate.",
  union: "Your membership card from Bectu or another union.",
  licence: "A licence for your work, such as driving, drone or IPAF.",
};

const PRIVACY_NOTES: Partial<Record<BadgeType, string>> = {
  dbs: "We delete your certificate as soon as we have checked it.",
  union:
    "Uploading this makes your union membership public: anyone who opens your profile will see it.",
};

const REPLACEMENT_NOTE = "Your badge goes back to pending until we have checked the new document.";

/** Lists what the user must know before uploading a document for `badge`. */
export function listUploadNotes({ type, status }: Badge): string[] {
  const statusNote = status === "verified" ? REPLACEMENT_NOTE : undefined;
  return [PRIVACY_NOTES[type], statusNote].filter((note) => note !== undefined);
}

export function describeRejection({ status, reason }: Badge): string | undefined {
  return status === "rejected" ? `Your last document was rejected: ${reason}` : undefined;
}

function describeBadge({ type, status, expiresOn, reason }: Badge): string {
  const expiry = expiresOn && formatFullDate(expiresOn);
  return {
    none: DOCUMENT_DESCRIPTIONS[type],
    pending: "We’re checking your document, and will tell you when it’s done.",
    verified: expiry ? `Valid until ${expiry}.` : "No expiry date.",
    rejected: `Reason: ${reason}`,
    expired: `It was valid until ${expiry}. Upload a current document.`,
  }[status];
}

export function summariseBadge(badge: Badge, today: IsoDate) {
  const { type, status, expiresOn } = badge;
  const name = BADGE_NAMES[type];
  const isExpiring =
    status === "verified" &&
    expiresOn !== null &&
    countDaysBetween(today, expiresOn) <= BADGE_REMINDER_DAYS;
  return {
    name,
    tag: BADGE_STATUS_TAGS[status],
    description: `${isExpiring ? "Expires soon. " : ""}${describeBadge(badge)}`,
    uploadLabel: status === "none" ? "Upload" : "Replace",
    needsNewDocument: isExpiring || status === "rejected" || status === "expired",
    removal: {
      title: `Remove your ${name} badge?`,
      description: "It comes off your profile, and we delete the document.",
      confirmLabel: "Remove badge",
    },
  };
}

/** Lists the badges that a public profile shows. */
export function listProfileBadges({ badges }: CrewProfile) {
  return badges
    .filter(({ status }) => status === "pending" || status === "verified")
    .map(({ type, status }) => ({ type, name: BADGE_NAMES[type], tag: BADGE_STATUS_TAGS[status] }));
}
