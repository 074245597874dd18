import { getRollingCalendarQuery } from "../calendar/queries";
import { getCrewCallSheetsQuery } from "../call-sheets/queries";
import type { Client } from "../client";
import { getCvQuery } from "../cvs/queries";
import { getDiaryQuery } from "../diary/queries";
import { getFeedQuery } from "../jobs/queries";
import { getPayoutStatusQuery } from "../payouts/queries";
import { getOpenPencilsQuery } from "../pencils/open-pencils";
import { getProfileQuery } from "../profiles/queries";
import { getPendingReviewsQuery } from "../reviews/queries";

/** Starts every request of Crew home at once. Each section handles its own loading and failure. */
export function prefetchCrewHome(client: Client): void {
  const { queryClient } = client;
  void queryClient.prefetchQuery(getProfileQuery(client));
  void queryClient.prefetchQuery(getCvQuery(client));
  void queryClient.prefetchQuery(getRollingCalendarQuery(client));
  void queryClient.prefetchQuery(getDiaryQuery(client));
  void queryClient.prefetchQuery(getPayoutStatusQuery(client));
  void queryClient.prefetchQuery(getCrewCallSheetsQuery(client));
  void queryClient.prefetchInfiniteQuery(getOpenPencilsQuery(client));
  void queryClient.prefetchInfiniteQuery(getFeedQuery(client));
  void queryClient.prefetchInfiniteQuery(getPendingReviewsQuery(client));
}
