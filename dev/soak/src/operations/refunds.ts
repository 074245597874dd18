import { defineRequest } from "./operation";
import { selectBookings } from "./subjects";

const PAID_BOOKINGS = selectBookings("status = 'paid'");
const OPEN_CANCELLATIONS = selectBookings(
  "id in (select booking_id from cancellations where status = 'open')",
);
const REFUSED_REFUNDS = selectBookings(
  "exists (select from payments where id = payment_id and refund_refusal is not null)",
);

const buildReason = () => ({ reason: "The shoot is off." });

export const refundOperations = [
  defineRequest("POST /bookings/{id}/cancellation", {
    weight: 10,
    actor: "party",
    subject: PAID_BOOKINGS,
    body: buildReason,
  }),
  defineRequest("POST /bookings/{id}/cancellation/answer", {
    weight: 6,
    actor: "party",
    subject: OPEN_CANCELLATIONS,
    body: ({ random }) => ({ isAgreed: random.drawBoolean(), answer: "Understood." }),
  }),
  defineRequest("POST /bookings/{id}/cancellation/withdraw", {
    weight: 4,
    actor: "party",
    subject: OPEN_CANCELLATIONS,
  }),
  defineRequest("POST /staff/bookings/{id}/decline-cancellation", {
    weight: 2,
    actor: "staff",
    subject: OPEN_CANCELLATIONS,
    body: buildReason,
  }),
  defineRequest("POST /staff/bookings/{id}/refund", {
    weight: 15,
    actor: "staff",
    subject: PAID_BOOKINGS,
    body: buildReason,
  }),
  defineRequest("POST /staff/bookings/{id}/dismiss-refund-refusal", {
    weight: 2,
    actor: "staff",
    subject: REFUSED_REFUNDS,
  }),
];
