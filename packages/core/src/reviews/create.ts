import type { Review, ReviewInput } from "@dailies/api/reviews";
import { refreshRatings } from "@dailies/db/queries/review-ratings";
import { insertReview } from "@dailies/db/queries/reviews";
import { getOtherRole } from "@dailies/rules/accounts";
import { formatDay } from "@dailies/rules/date-format";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { requirePartyRole } from "../access";
import { lockPaidBooking, type PaidBooking } from "../bookings/lock";
import { assertNotRefunding } from "../cancellations/changes";
import type { ActorContext } from "../context";
import { notifyPencilParties } from "../notifications/notify";
import { broadcastPencilUpdate } from "../pencils/broadcast";
import { getToday } from "../ports/clock";
import { ConflictError } from "../refusal";
import { runTransaction } from "../transaction";
import { getBookingReviews } from "./booking-reviews";
import { toReview } from "./read";

async function assertReviewOpen(tx: ActorContext, booking: PaidBooking): Promise<void> {
  assertNotRefunding(booking);
  const { state, opensOn } = await getBookingReviews(tx, booking);
  if (state === "upcoming") {
    const day = formatDay(opensOn, getToday(tx.clock));
    throw new ConflictError(
      "review_not_open",
      `Reviews open on ${day}, after the last booked day.`,
    );
  }
  if (state === "written") {
    throw new ConflictError("already_reviewed", "You have already reviewed this booking.");
  }
  if (state === "unavailable") {
    throw new ConflictError(
      "review_unavailable",
      "The other side has left Dailies and can’t be reviewed.",
    );
  }
}

export function createReview(context: ActorContext, input: ReviewInput): Promise<Review> {
  return runTransaction(context, async (tx) => {
    const booking = await lockPaidBooking(tx, input.id);
    const authorRole = requirePartyRole(tx.actor, booking);
    await assertReviewOpen(tx, booking);

    const { id: bookingId, jobId, companyId, crewUserId, pencil } = booking;
    const review = await insertReview(tx.db, {
      bookingId,
      jobId,
      companyId,
      crewUserId,
      authorRole,
      authorUserId: tx.actor.userId,
      stars: input.stars,
      text: maskContactDetails(input.text),
      createdAt: tx.clock.now(),
    });
    await refreshRatings(tx.db, authorRole === "crew" ? { companyId } : { crewUserId });
    await notifyPencilParties(tx, pencil, [getOtherRole(authorRole)], {
      type: "review_received",
      bookingId,
    });
    await broadcastPencilUpdate(tx, pencil);
    return toReview(tx.actor, review);
  });
}
