import type { BookingDetail } from "@dailies/api/types.gen";
import { formatMoney } from "@dailies/rules/money";

export const CANCELLATION_LABELS = {
  sendAnswer: "Send answer",
  withdraw: "Withdraw request",
};

export const CANCELLATION_PROMPT =
  "Plans changed, or the work didn’t happen? Dailies staff can cancel and refund this booking.";

export const ANSWER_TEXT = {
  title: "Answer the request",
  description: "The other side and Dailies staff will read this. You can answer once.",
  decisionField: {
    label: "Do you agree to cancel?",
    options: [
      { value: "agree", label: "I agree" },
      { value: "disagree", label: "I don’t agree" },
    ],
  },
};

export interface ReasonFormText {
  title: string;
  description: string;
  hint: string;
  submitLabel: string;
}

export function getRequestText(
  { pencil, totalPence }: BookingDetail,
  isCrew: boolean,
): ReasonFormText {
  const consequence = isCrew
    ? `your pay goes back to ${pencil.company.name}`
    : `you get the full ${formatMoney(totalPence)} back`;
  return {
    title: "Ask to cancel",
    description: `The booking stands until Dailies staff decide. If they cancel it, ${consequence}.`,
    hint: `${isCrew ? pencil.company.name : pencil.crew.displayName} will read this and can answer.`,
    submitLabel: "Send request",
  };
}
