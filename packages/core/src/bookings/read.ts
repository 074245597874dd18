import type { Contact } from "@dailies/api/accounts";
import type {
  Booking,
  BookingDetail,
  BookingQuery,
  ListedBooking,
  PaymentProblem,
} from "@dailies/api/bookings";
import type { Page } from "@dailies/api/paging";
import { type BookingRow, listBookingViews } from "@dailies/db/queries/bookings";
import {
  listBookingIdsWithOpenCancellation,
  listCancellations,
} from "@dailies/db/queries/cancellations";
import { findPayment } from "@dailies/db/queries/payments";
import { findPencilView, type PencilView } from "@dailies/db/queries/pencils";

import { isParty, requireParty, requireReadable } from "../access";
import { findRevealedContact } from "../accounts/contacts";
import { findCompanyContactId } from "../colleagues/contact";
import type { ActorContext } from "../context";
import { listHistory } from "../history/history";
import { listBookingInvoices } from "../invoices/read";
import { mapPage } from "../paging";
import { NO_PROVIDER_PROBLEM } from "../payments/require-provider";
import { toPencil } from "../pencils/read";
import { getBookingReviews } from "../reviews/booking-reviews";
import { findPaymentFailure, toPaymentProblem } from "./payability";

export type BookingView = BookingRow & { pencil: PencilView };

export function toBooking(view: BookingView, now: Date): Booking {
  const pencil = toPencil(view.pencil, now);
  // The stored status lags an expiry until `expirePencils` has run.
  return { ...view, pencil, status: pencil.status === "expired" ? "cancelled" : view.status };
}

/** Returns a booking that the actor may read: as one of its parties, or as staff. */
export async function requireBookingView(
  { db, actor, clock }: ActorContext,
  bookingId: string,
): Promise<BookingView> {
  const pencil = await findPencilView(db, { bookingId }, clock.now());
  return requireReadable(
    actor,
    pencil?.booking ? { ...pencil.booking, pencil } : undefined,
    "booking",
  );
}

export async function findCounterpartContact(
  context: ActorContext,
  booking: BookingRow,
): Promise<Contact | null> {
  if (!booking.paidByUserId || !isParty(context.actor, booking)) return null;
  const userId =
    context.actor.role === "crew"
      ? await findCompanyContactId(context, booking.companyId, booking.paidByUserId)
      : booking.crewUserId;
  return userId ? findRevealedContact(context, userId, booking) : null;
}

async function findPaymentProblem(
  context: ActorContext,
  pencil: PencilView,
): Promise<PaymentProblem | null> {
  if (!context.paymentProvider) return NO_PROVIDER_PROBLEM;
  return toPaymentProblem(await findPaymentFailure(context, pencil));
}

async function findRefund(
  { db }: ActorContext,
  { paymentId }: BookingRow,
): Promise<BookingDetail["refund"]> {
  const payment = paymentId && (await findPayment(db, paymentId));
  return payment && payment.status !== "captured" ? { reason: payment.refundReason } : null;
}

export async function getBooking(context: ActorContext, bookingId: string): Promise<BookingDetail> {
  const view = await requireBookingView(context, bookingId);
  const isActorToPay =
    view.status === "awaiting_payment" &&
    !view.pencil.isCapturing &&
    view.companyId === context.actor.companyId;
  return {
    ...toBooking(view, context.clock.now()),
    contact: await findCounterpartContact(context, view),
    paymentProblem: isActorToPay ? await findPaymentProblem(context, view.pencil) : null,
    invoices: await listBookingInvoices(context, bookingId),
    cancellations: await listCancellations(context.db, bookingId),
    refund: await findRefund(context, view),
    reviews: await getBookingReviews(context, view),
    history: await listHistory(context, view.pencil),
  };
}

export async function listBookings(
  { db, actor, clock }: ActorContext,
  query: BookingQuery,
): Promise<Page<ListedBooking>> {
  const now = clock.now();
  const page = await listBookingViews(db, requireParty(actor), query, now);
  const bookingIds = page.items.map((view) => view.id);
  const requestedIds = await listBookingIdsWithOpenCancellation(db, bookingIds);
  return mapPage(page, (view) => ({
    ...toBooking(view, now),
    hasOpenCancellation: requestedIds.includes(view.id),
  }));
}
