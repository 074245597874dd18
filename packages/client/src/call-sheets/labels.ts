import type { CallSheet, CallSheetDay, CrewCall, CrewCallSheet } from "@dailies/api/types.gen";
import { CALL_STATUS_LABELS, type CallStatus } from "@dailies/rules/call-sheets";
import { formatDay, formatInstant } from "@dailies/rules/date-format";
import { getGradeName } from "@dailies/rules/roles";

export const CALL_SHEET_LABELS = {
  callSheet: "Call sheet",
  callSheets: "Call sheets",
  bookCrew: "Book crew",
  calls: "Crew and call times",
  confirm: "Confirm call sheet",
  costReport: "Cost report (CSV)",
  ownCall: "Your call",
  remind: "Remind unconfirmed crew",
  viewPdf: "View PDF",
};

export const CALL_SHEET_TEXT = {
  daysDescription:
    "Send each day’s address, notes and call times to the booked crew, and see who has confirmed.",
  privacyNote:
    "Crew see the address, the notes and your contact details, but not each other’s details.",
  copyLabel: "Give everyone the first call time",
};

export const CALL_SHEET_FIELDS = {
  address: { label: "Address" },
  notes: { label: "Notes", hint: "Parking, meals, weather, the nearest hospital." },
};

export const NOBODY_BOOKED = {
  title: "Nobody is booked on this day yet",
  description: "A call sheet goes to crew whose booking is paid.",
};

const CALL_STATUS_TONES = {
  unsent: "neutral",
  sent: "primary",
  confirmed: "free",
} as const satisfies Record<CallStatus, string>;

export function getCallStatusTag(status: CallStatus) {
  return { label: CALL_STATUS_LABELS[status], tone: CALL_STATUS_TONES[status] };
}

/** Returns null for a day on which nobody is booked. */
export function getCallSheetDayTag({ bookedCount, sentCount, confirmedCount }: CallSheetDay) {
  if (bookedCount === 0) return null;
  if (sentCount === 0) return getCallStatusTag("unsent");
  if (confirmedCount === bookedCount) return getCallStatusTag("confirmed");
  return { label: `${bookedCount - confirmedCount} to confirm`, tone: CALL_STATUS_TONES.sent };
}

/** Example: "12 booked · 9 confirmed · 1 not sent". */
export function describeCallSheetDay({
  bookedCount,
  sentCount,
  confirmedCount,
}: CallSheetDay): string {
  if (bookedCount === 0) return "Nobody booked yet";
  const counts = [`${bookedCount} booked`];
  if (sentCount > 0) counts.push(`${confirmedCount} confirmed`);
  if (sentCount > 0 && sentCount < bookedCount) counts.push(`${bookedCount - sentCount} not sent`);
  return counts.join(" · ");
}

export function describeSending({ sent, calls }: CallSheet, now: Date): string {
  if (!sent) return "Not sent yet";
  const confirmedCount = calls.filter((call) => call.status === "confirmed").length;
  return `Sent ${formatInstant(new Date(sent.sentAt), now)} by ${sent.senderName} · ${confirmedCount} of ${calls.length} confirmed`;
}

/** Example: "Wed 3 March, 07:30 call". */
export function formatCall({ date, callTime }: CrewCallSheet): string {
  return `${formatDay(date)}, ${callTime} call`;
}

export function describeCallConfirmation(
  { status, revision, sentAt, companyName }: CrewCallSheet,
  now: Date,
): string {
  if (status === "confirmed") return "You’ve confirmed. We’ll tell you if anything changes.";
  const verb = revision > 1 ? "Changed" : "Sent";
  return `${verb} ${formatInstant(new Date(sentAt), now)}. Confirm so that ${companyName} knows you’ve read it.`;
}

/** `name` is the shoot's for a production, and the company's for crew. */
export function formatCallSheetEyebrow(name: string): string {
  return `${CALL_SHEET_LABELS.callSheet} · ${name}`;
}

export function formatCallRole({ shootName, grade }: CrewCallSheet): string {
  return `${shootName} · ${getGradeName(grade)}`;
}

export function getContactTitle(name: string): string {
  return `Contact ${name}`;
}

export function getCallTimeField({ crew }: CrewCall) {
  return { label: `Call time for ${crew.displayName}`, placeholder: "hh:mm" };
}
