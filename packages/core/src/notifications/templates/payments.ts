import type { Template } from "../template";
import { describeExpiry } from "./pencils";

export const paymentTemplates = {
  payout_setup_needed: ({ companyName, jobTitle, pencilStatus }) => ({
    title: "Finish your payout setup to get booked",
    body: `${companyName} tried to pay you for ${jobTitle}, and cannot until your payouts are set up.`,
    path: "/payouts",
    action: "Finish setup",
    isStale: pencilStatus !== "held",
  }),
  payout_setup_finished: (values) => ({
    title: `${values.crewName} can now be paid`,
    body: `${values.jobTitle} · ${values.dates}. ${describeExpiry(values)}`,
    path: `/pencils/${values.pencilId}`,
    action: "View the pencil",
    isStale: values.pencilStatus !== "held",
  }),
  payment_voided: ({ pencilId, crewName, jobTitle, pencilStatus }) => ({
    title: "You were not charged",
    body: `We could not book ${crewName} for ${jobTitle}, so the card payment was cancelled.`,
    path: `/pencils/${pencilId}`,
    action: "View the pencil",
    isStale: pencilStatus === "booked",
  }),
  booking_paid: ({
    bookingId,
    isForCrew,
    companyName,
    crewName,
    jobTitle,
    dates,
    amount,
    bookingStatus,
  }) => ({
    title: isForCrew ? `${companyName} has booked and paid you` : `${crewName} is booked`,
    body: `${jobTitle} · ${dates} · ${amount} paid. The booking has their contact details and your ${isForCrew ? "invoice" : "invoices"}.`,
    path: `/bookings/${bookingId}`,
    action: "View the booking",
    isStale: bookingStatus === "refunded",
  }),
} satisfies Record<string, Template>;
