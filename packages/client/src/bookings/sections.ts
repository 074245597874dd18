import type { BookingDetail } from "@dailies/api/types.gen";

import { useUpcomingCallSheets } from "../call-sheets/queries";

export function useBookingSections({ id, reviews }: BookingDetail) {
  return {
    /** A call sheet's time replaces the job's. */
    hasCallSheet: useUpcomingCallSheets(id).length > 0,
    /** Once the work is over, reviewing is the next step. Until then, contact details come first. */
    showsReviewsFirst: reviews.state !== "upcoming",
  };
}
