import type { PendingReview } from "@dailies/api/types.gen";
import { addDays } from "@dailies/rules/dates";

import { useIsCrew } from "../accounts/queries";
import { useClient } from "../context";
import { usePagedList } from "../paging";
import { useToday } from "../time/hooks";
import { getPendingReviewsQuery } from "./queries";

/** After this many days, an unwritten review is listed only in the Inbox. */
const PROMPT_DURATION_DAYS = 14;

/** Returns the home screen's prompt for the latest unwritten review, or null. */
export function useReviewPrompt(): (Pick<PendingReview, "bookingId"> & { text: string }) | null {
  const [latest] = usePagedList(getPendingReviewsQuery(useClient())).items;
  const isCrew = useIsCrew();
  const earliestDate = addDays(useToday(), -PROMPT_DURATION_DAYS);
  if (!latest?.dates.some((date) => date >= earliestDate)) return null;
  const name = isCrew ? latest.company.name : latest.crew.displayName;
  return { bookingId: latest.bookingId, text: `How was working with ${name}?` };
}
