import type { BookingDetail } from "@dailies/api/types.gen";
import { formatMoney } from "@dailies/rules/money";

export const CANCELLATION_LABELS = {
  requested: "Cancellation requested",
  sendAnswer: "Send answer",
  withdraw: "Withdraw request",
};

export const CANCELLATION_PROMPT =
  "Plans changed, or the work didn’t happen? Dailies staff can cancel and refund this booking.";

function describeConsequence({ pencil, totalPence }: BookingDetail, isCrew: boolean): string {
  return isCrew
    ? `your pay goes back to ${pencil.company.name}`
    : `you get the full ${formatMoney(totalPence)} back`;
}

export function getAnswerText(booking: BookingDetail, isCrew: boolean) {
  return {
    title: "Answer the request",
    description: `If Dailies staff cancel the booking, ${describeConsequence(booking, isCrew)}. Staff and the other side will read this. You can answer once.`,
    decisionField: {
      label: "Do you agree to cancel?",
      options: [
        { value: "agree", label: "I agree" },
        { value: "disagree", label: "I don’t agree" },
      ],
    },
  };
}

export interface ReasonFormText {
  title: string;
  description: string;
  hint: string;
  submitLabel: string;
}

export function getRequestText(booking: BookingDetail, isCrew: boolean): ReasonFormText {
  const { pencil } = booking;
  return {
    title: "Ask to cancel",
    description: `The booking stands until Dailies staff decide. If they cancel it, ${describeConsequence(booking, isCrew)}.`,
    hint: `${isCrew ? pencil.company.name : pencil.crew.displayName} will read this and can answer.`,
    submitLabel: "Send request",
  };
}
