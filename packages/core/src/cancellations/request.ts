import type {
  BookingReasonInput,
  Cancellation,
  CancellationAnswerInput,
} from "@dailies/api/cancellations";
import {
  findOpenCancellation,
  insertCancellation,
  updateCancellation,
} from "@dailies/db/queries/cancellations";
import { getOtherRole } from "@dailies/rules/accounts";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { requirePartyRole } from "../access";
import { lockPaidBooking } from "../bookings/lock";
import type { ActorContext } from "../context";
import { ConflictError, ForbiddenError } from "../refusal";
import { runTransaction } from "../transaction";
import { announceChange, assertNotRefunding, requireOpenCancellation } from "./changes";

export function requestCancellation(
  context: ActorContext,
  input: BookingReasonInput,
): Promise<Cancellation> {
  return runTransaction(context, async (tx) => {
    const booking = await lockPaidBooking(tx, input.id);
    const role = requirePartyRole(tx.actor, booking);
    assertNotRefunding(booking);
    if (await findOpenCancellation(tx.db, booking.id)) {
      throw new ConflictError(
        "cancellation_open",
        "There is already a request to cancel this booking.",
      );
    }
    const cancellation = await insertCancellation(tx.db, {
      bookingId: booking.id,
      status: "open",
      requestedBy: role,
      requestedByUserId: tx.actor.userId,
      reason: maskContactDetails(input.reason),
      createdAt: tx.clock.now(),
    });
    await announceChange(tx, booking, cancellation, "request", [getOtherRole(role)]);
    return cancellation;
  });
}

export function answerCancellation(
  context: ActorContext,
  input: CancellationAnswerInput,
): Promise<Cancellation> {
  return runTransaction(context, async (tx) => {
    const booking = await lockPaidBooking(tx, input.id);
    const role = requirePartyRole(tx.actor, booking);
    const cancellation = await requireOpenCancellation(tx, booking);
    if (cancellation.requestedBy === role) {
      throw new ForbiddenError("Only the other side can answer your request.");
    }
    if (cancellation.isAgreed !== null) {
      throw new ConflictError("cancellation_answered", "This request has already been answered.");
    }
    await announceChange(tx, booking, cancellation, "answer", [getOtherRole(role)]);
    return updateCancellation(tx.db, cancellation.id, {
      answeredByUserId: tx.actor.userId,
      isAgreed: input.isAgreed,
      answer: input.answer && maskContactDetails(input.answer),
    });
  });
}

export function withdrawCancellation(
  context: ActorContext,
  bookingId: string,
): Promise<Cancellation> {
  return runTransaction(context, async (tx) => {
    const booking = await lockPaidBooking(tx, bookingId);
    const role = requirePartyRole(tx.actor, booking);
    const cancellation = await requireOpenCancellation(tx, booking);
    if (cancellation.requestedBy !== role) {
      throw new ForbiddenError("Only the side that asked can withdraw the request.");
    }
    await announceChange(tx, booking, cancellation, "withdraw", [getOtherRole(role)]);
    return updateCancellation(tx.db, cancellation.id, { status: "withdrawn" });
  });
}
