import { updateBooking } from "@dailies/db/queries/bookings";
import { lockDiaries } from "@dailies/db/queries/locks";
import { getPencilRow } from "@dailies/db/queries/pencils";
import { isBookingReviewable, listUnpromptedBookings } from "@dailies/db/queries/review-prompts";
import { listBookingReviews } from "@dailies/db/queries/reviews";
import { USER_ROLES, type UserRole } from "@dailies/rules/accounts";

import { processIndependently } from "../batches";
import type { Context } from "../context";
import { notifyPencilParties } from "../notifications/notify";
import { getToday } from "../ports/clock";
import { runTransaction } from "../transaction";

async function listSidesToPrompt({ db }: Context, bookingId: string): Promise<UserRole[]> {
  if (!(await isBookingReviewable(db, bookingId))) return [];
  const reviews = await listBookingReviews(db, bookingId);
  return USER_ROLES.filter((role) => !reviews.some((review) => review.authorRole === role));
}

async function sendPrompt(tx: Context, booking: { id: string; pencilId: string }): Promise<void> {
  const pencil = await getPencilRow(tx.db, booking.pencilId);
  await lockDiaries(tx.db, { crewUserIds: [pencil.crewUserId] });
  await updateBooking(tx.db, booking.id, { reviewPromptedAt: tx.clock.now() });
  await notifyPencilParties(tx, pencil, await listSidesToPrompt(tx, booking.id), {
    type: "review_open",
    bookingId: booking.id,
    dedupeKey: `review_open:${booking.id}`,
  });
}

/** Asks each side of every ended booking for its review, once. */
export async function sendReviewPrompts(context: Context): Promise<void> {
  const bookings = await listUnpromptedBookings(context.db, getToday(context.clock));
  await processIndependently(context, "Review prompt", bookings, (booking) =>
    runTransaction(context, (tx) => sendPrompt(tx, booking)),
  );
}
