import { lockDiaries } from "@dailies/db/queries/locks";
import { findPayment, type PaymentView } from "@dailies/db/queries/payments";

import { isParty } from "../access";
import type { ActorContext } from "../context";
import { ConflictError, ConflictOfInterestError } from "../refusal";
import { type BookingView, requireBookingView } from "./read";

export type PaidBooking = BookingView & { payment: PaymentView };

/** Locks the diary of a booking that the actor may read, and refuses a booking that is not paid. */
export async function lockPaidBooking(tx: ActorContext, bookingId: string): Promise<PaidBooking> {
  const { crewUserId } = await requireBookingView(tx, bookingId);
  await lockDiaries(tx.db, { crewUserIds: [crewUserId] });
  const booking = await requireBookingView(tx, bookingId);
  if (booking.status === "refunded") {
    throw new ConflictError("booking_refunded", "This booking has already been refunded.");
  }
  const payment = booking.paymentId && (await findPayment(tx.db, booking.paymentId));
  if (!payment) throw new ConflictError("booking_not_paid", "This booking has not been paid.");
  return { ...booking, payment };
}

/** Like `lockPaidBooking`, for a staff decision, which a party to the booking may not make. */
export async function lockBookingToDecide(
  tx: ActorContext,
  bookingId: string,
): Promise<PaidBooking> {
  const booking = await lockPaidBooking(tx, bookingId);
  if (isParty(tx.actor, booking)) throw new ConflictOfInterestError("booking");
  return booking;
}
