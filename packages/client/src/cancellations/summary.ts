import type { BookingDetail, Cancellation } from "@dailies/api/types.gen";
import { getOtherRole, type UserRole } from "@dailies/rules/accounts";

import { useAccount } from "../accounts/queries";
import { useIsParty } from "../pencils/parties";
import { CANCELLATION_LABELS } from "./labels";

interface Statement {
  label: string;
  text: string | null;
}

interface CancellationSummary {
  tone: "primary" | "neutral";
  status: string;
  description: string | null;
  statements: Statement[];
  action: "answer" | "withdraw" | null;
}

export function hasOpenCancellation({ cancellations }: BookingDetail): boolean {
  return cancellations.some(({ status }) => status === "open");
}

export function canRequestCancellation(booking: BookingDetail): boolean {
  return booking.status === "paid" && booking.refund === null && !hasOpenCancellation(booking);
}

function listStatements(
  { pencil }: BookingDetail,
  cancellation: Cancellation,
  readerRole: UserRole | null,
): Statement[] {
  const { requestedBy, reason, isAgreed, answer, declineReason } = cancellation;
  const names = { crew: pencil.crew.displayName, production: pencil.company.name };
  const getName = (role: UserRole) => (role === readerRole ? "You" : names[role]);

  const statements: Statement[] = [
    { label: `${getName(requestedBy)} asked to cancel`, text: reason },
  ];
  if (isAgreed !== null) {
    const name = getName(getOtherRole(requestedBy));
    statements.push({ label: `${name} ${isAgreed ? "agreed" : "did not agree"}`, text: answer });
  }
  if (declineReason !== null) {
    statements.push({ label: "Dailies staff declined", text: declineReason });
  }
  return statements;
}

function getOpenAction(
  { requestedBy, isAgreed }: Cancellation,
  readerRole: UserRole | null,
): CancellationSummary["action"] {
  if (readerRole === requestedBy) return "withdraw";
  return readerRole !== null && isAgreed === null ? "answer" : null;
}

function describeOpenRequest({ isAgreed }: Cancellation, readerRole: UserRole | null): string {
  if (readerRole !== null) return "The booking stands until Dailies staff decide.";
  return isAgreed === null
    ? "The other side hasn’t answered yet. The booking stands until you decide."
    : "The booking stands until you decide.";
}

/** Describes the booking's refund or its latest request to cancel. `readerRole` is null for staff. */
function summariseCancellation(
  booking: BookingDetail,
  readerRole: UserRole | null,
): CancellationSummary | null {
  const [latest] = booking.cancellations;
  const request = latest?.status === "withdrawn" ? undefined : latest;
  const statements = request ? listStatements(booking, request, readerRole) : [];

  if (booking.refund) {
    const isRefunded = booking.status === "refunded";
    return {
      tone: isRefunded ? "neutral" : "primary",
      status: isRefunded ? "Why it was cancelled" : "Refund going through",
      description: isRefunded
        ? null
        : "The days stay booked until the payment provider confirms the refund.",
      statements: [
        ...statements,
        { label: "Dailies staff approved a full refund", text: booking.refund.reason },
      ],
      action: null,
    };
  }
  if (!request) return null;
  if (request.status === "declined") {
    return {
      tone: "neutral",
      status: "Cancellation declined",
      description: "The booking stands.",
      statements,
      action: null,
    };
  }
  return {
    tone: "primary",
    status: CANCELLATION_LABELS.requested,
    description: describeOpenRequest(request, readerRole),
    statements,
    action: getOpenAction(request, readerRole),
  };
}

export function useCancellationSummary(booking: BookingDetail): CancellationSummary | null {
  const { role } = useAccount();
  const isParty = useIsParty(booking.pencil);
  return summariseCancellation(booking, isParty ? role : null);
}
