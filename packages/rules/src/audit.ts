import { BADGE_NAMES, BADGE_TYPES } from "./badges";
import { formatFullDate } from "./date-format";
import { formatMoney, formatRate } from "./money";
import { REPORT_SUBJECT_LABELS, REPORT_SUBJECT_TYPES } from "./reports";
import { getGradeName } from "./roles";

/** Holds ids and no names. The log shows the name behind `userId`, and `reason`, for any action. */
export type AuditDetails = Record<string, string | number | null>;

export interface AuditActionDefinition {
  label: string;
  describe?: (details: AuditDetails) => string | undefined;
  /** Returns the screen of the record that the action concerned. */
  getPath?: (details: AuditDetails) => string;
}

function describeMinimum({ grade, minDayRatePence, effectiveFrom }: AuditDetails): string {
  return `${getGradeName(String(grade))}, ${formatRate(Number(minDayRatePence))} from ${formatFullDate(String(effectiveFrom))}`;
}

function describeBadge(details: AuditDetails): string | undefined {
  const type = BADGE_TYPES.find((candidate) => candidate === details.type);
  return type && BADGE_NAMES[type];
}

function describeReport(details: AuditDetails): string | undefined {
  const type = REPORT_SUBJECT_TYPES.find((candidate) => candidate === details.subjectType);
  return type && REPORT_SUBJECT_LABELS[type];
}

function getBookingPath({ bookingId }: AuditDetails): string {
  return `/staff/bookings/${bookingId}`;
}

export const AUDIT_ACTIONS = {
  "badge.approve": { label: "Approved a badge", describe: describeBadge },
  "badge.reject": { label: "Rejected a badge", describe: describeBadge },

  "booking.refund": {
    label: "Refunded a booking",
    describe: ({ totalPence }) => formatMoney(Number(totalPence)),
    getPath: getBookingPath,
  },
  "booking.dismiss_refusal": { label: "Dismissed a refused refund", getPath: getBookingPath },
  "cancellation.decline": { label: "Declined a cancellation", getPath: getBookingPath },

  "person.suspend": { label: "Suspended an account" },
  "person.reinstate": { label: "Reinstated an account" },
  "rate_minimum.save": { label: "Set a rate minimum", describe: describeMinimum },
  "rate_minimum.import": { label: "Imported a rate minimum", describe: describeMinimum },
  "rate_minimum.remove": { label: "Removed a rate minimum", describe: describeMinimum },
  "report.dismiss": { label: "Dismissed a report", describe: describeReport },
  "report.uphold": { label: "Upheld a report", describe: describeReport },
  "report.hide": { label: "Hid reported content", describe: describeReport },
} satisfies Record<string, AuditActionDefinition>;
export type AuditAction = keyof typeof AUDIT_ACTIONS;
