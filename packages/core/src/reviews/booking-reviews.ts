import type { BookingReviews } from "@dailies/api/reviews";
import type { BookingRow } from "@dailies/db/queries/bookings";
import { isBookingReviewable } from "@dailies/db/queries/review-prompts";
import { listBookingReviews } from "@dailies/db/queries/reviews";
import { getReviewOpeningDate } from "@dailies/rules/reviews";

import { isParty } from "../access";
import type { ActorContext } from "../context";
import { getToday } from "../ports/clock";
import { toReview } from "./read";

/** Returns both sides' reviews of `booking` as the actor sees them, and whether they may write one. */
export async function getBookingReviews(
  { db, actor, clock }: ActorContext,
  booking: BookingRow,
): Promise<BookingReviews> {
  const opensOn = getReviewOpeningDate(booking.lastDate);
  const noReviews = { opensOn, written: null, received: null };
  if (booking.status !== "paid" || !isParty(actor, booking)) {
    return { ...noReviews, state: "unavailable" };
  }
  if (getToday(clock) < opensOn) return { ...noReviews, state: "upcoming" };

  const reviews = (await listBookingReviews(db, booking.id)).map((view) => toReview(actor, view));
  const written = reviews.find((review) => review.authorRole === actor.role) ?? null;
  const received = reviews.find((review) => review !== written && !review.isHidden) ?? null;
  if (written) return { opensOn, written, received, state: "written" };

  const isOpen = !actor.isSuspended && (await isBookingReviewable(db, booking.id));
  return { opensOn, written, received, state: isOpen ? "open" : "unavailable" };
}
