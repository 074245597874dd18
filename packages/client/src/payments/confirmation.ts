import type { BookingDetail, Pencil } from "@dailies/api/types.gen";
import { formatExpiry } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";
import { PAYMENT_FAILURE_MESSAGES } from "@dailies/rules/payments";
import { calculatePayeePence } from "@dailies/rules/pricing";
import { getGradeName } from "@dailies/rules/roles";

import { ApiError, getErrorMessage } from "../http/api-error";
import { useIsOnline } from "../http/use-is-online";
import { useCountdown, useNow } from "../time/hooks";

export interface PaymentNotice {
  title: string;
  description?: string;
  canAddPlace?: boolean;
}

/** Example: "1st AC · Brand film". The grade is omitted when the title names it. */
export function formatPayeeCaption({ job }: Pencil): string {
  const gradeName = getGradeName(job.grade);
  return job.title.includes(gradeName) ? job.title : `${gradeName} · ${job.title}`;
}

/** Returns why the last attempt failed with `error`, or else what blocks payment of `booking`. */
export function getPaymentNotice(
  { paymentProblem, pencil }: BookingDetail,
  error: Error | null,
): PaymentNotice | null {
  const errorCode = error instanceof ApiError ? error.code : "";
  const canAddPlace = paymentProblem?.code === "job_full";
  // A payment problem is read from `booking`, because a refusal that named one may be out of date.
  if (error !== null && !(errorCode in PAYMENT_FAILURE_MESSAGES)) {
    return { title: getErrorMessage(error), canAddPlace };
  }
  if (paymentProblem?.code === "payouts_incomplete") {
    const crewName = pencil.crew.displayName;
    return {
      title: paymentProblem.message,
      description:
        errorCode === paymentProblem.code
          ? `Nothing was charged. We’ve asked ${crewName} to finish setup, and you can pay as soon as they have.`
          : `${crewName} can’t be paid yet. Press Pay and we’ll ask them to finish setup, without charging you.`,
    };
  }
  return paymentProblem && { title: paymentProblem.message, canAddPlace };
}

/** Returns the text and state of Confirm and pay for a `booking` that awaits payment. */
export function usePaymentConfirmation(booking: BookingDetail) {
  const isOnline = useIsOnline();
  const { pencil, paymentProblem } = booking;
  const { isExpired } = useCountdown(pencil.expiresAt);
  const expiry = formatExpiry(new Date(pencil.expiresAt), useNow());
  // An attempt that is refused for incomplete payouts is what notifies the crew member.
  const isBlocked = paymentProblem !== null && paymentProblem.code !== "payouts_incomplete";
  return {
    payeeNote: `${pencil.crew.displayName} receives the full ${formatMoney(calculatePayeePence(booking))}.`,
    contactNote: "Phone and e-mail appear once you have paid.",
    expiryNote: `Held until ${expiry}.`,
    payLabel: `Pay ${formatMoney(booking.totalPence)}`,
    canPay: isOnline && !isBlocked && !isExpired,
  };
}
