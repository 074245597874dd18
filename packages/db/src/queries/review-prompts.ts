import { and, eq, isNull, lt, notExists } from "drizzle-orm";

import type { IsoDate } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";

import type { Database } from "../client";
import type { PageRequest } from "../rows";
import { bookings } from "../schema/bookings";
import { reviews } from "../schema/reviews";
import { defineBookingList } from "./bookings";
import { getPartyRole, type Party } from "./parties";
import { isCompanyActive, isCrewActive } from "./reviews";

const isReviewable = and(
  eq(bookings.status, "paid"),
  isCrewActive(bookings.crewUserId),
  isCompanyActive(bookings.companyId),
);

/** Returns whether the booking is paid and neither side has deleted its account. */
export async function isBookingReviewable(db: Database, bookingId: string): Promise<boolean> {
  return (await db.$count(bookings, and(eq(bookings.id, bookingId), isReviewable))) > 0;
}

const listBookingsWithoutReview = defineBookingList((db, author) => {
  const ownReview = db
    .select({ id: reviews.id })
    .from(reviews)
    .where(and(eq(reviews.bookingId, bookings.id), eq(reviews.authorRole, getPartyRole(author))));
  return and(isReviewable, notExists(ownReview));
});

/** Lists the ended bookings that `author` has not reviewed, latest first. */
export function listUnreviewedBookings(db: Database, author: Party, page: PageRequest, now: Date) {
  return listBookingsWithoutReview(db, author, { ...page, endsBefore: toLondonDate(now) }, now);
}

export function listUnpromptedBookings(db: Database, today: IsoDate) {
  return db
    .select({ id: bookings.id, pencilId: bookings.pencilId })
    .from(bookings)
    .where(
      and(
        eq(bookings.status, "paid"),
        isNull(bookings.reviewPromptedAt),
        lt(bookings.lastDate, today),
      ),
    );
}
