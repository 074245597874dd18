import type { Template, TemplateValues } from "../template";

export function getCounterpartName({ isForCrew, companyName, crewName }: TemplateValues): string {
  return isForCrew ? companyName : crewName;
}

function describeBooking({ bookingId, jobTitle, dates }: TemplateValues, consequence: string) {
  return {
    body: `${jobTitle} · ${dates}. ${consequence}`,
    path: `/bookings/${bookingId}`,
    action: "View the booking",
  };
}

export const cancellationTemplates = {
  cancellation_requested: (values) => ({
    ...describeBooking(
      values,
      "The booking stands until Dailies staff decide. You can answer first.",
    ),
    title: `${getCounterpartName(values)} has asked to cancel`,
    action: "Answer the request",
    isStale: values.cancellation?.status !== "open",
  }),
  cancellation_answered: (values) => ({
    ...describeBooking(values, "The booking stands until Dailies staff decide."),
    title: `${getCounterpartName(values)} ${values.cancellation?.isAgreed ? "agrees" : "does not agree"} to cancel`,
    isStale: values.cancellation?.status !== "open",
  }),
  cancellation_withdrawn: (values) => ({
    ...describeBooking(values, "The booking stands."),
    title: `${getCounterpartName(values)} no longer wants to cancel`,
    isStale: values.bookingStatus !== "paid",
  }),
  cancellation_declined: (values) => ({
    ...describeBooking(values, "The booking stands. Open it to read why."),
    title: "Dailies staff declined the request to cancel",
    isStale: values.bookingStatus !== "paid",
  }),
  booking_refunded: (values) => ({
    ...describeBooking(
      values,
      values.isForCrew
        ? `Your ${values.amount} has gone back to the production, and the days are free again.`
        : `The full ${values.amount} is on its way back to your card, and your credit notes are ready.`,
    ),
    title: `Your booking with ${getCounterpartName(values)} is cancelled and refunded`,
  }),
} satisfies Record<string, Template>;
