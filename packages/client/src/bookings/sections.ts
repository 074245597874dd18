import type { BookingDetail } from "@dailies/api/types.gen";

import { useUpcomingCallSheets } from "../call-sheets/queries";
import { hasOpenCancellation } from "../cancellations/summary";

export function useBookingSections(booking: BookingDetail) {
  return {
    /** A call sheet's time replaces the job's. */
    hasCallSheet: useUpcomingCallSheets(booking.id).length > 0,
    /** An undecided request matters more than the status that it may change. */
    showsCancellationFirst: hasOpenCancellation(booking),
    /** Once the work is over, reviewing is the next step. Until then, contact details come first. */
    showsReviewsFirst: booking.reviews.state !== "upcoming",
  };
}
