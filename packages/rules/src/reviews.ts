import { addDays, type IsoDate } from "./dates";

export const MAX_STARS = 5;

/** The state of one side's review of a booking. */
export const REVIEW_STATES = ["unavailable", "upcoming", "open", "written"] as const;

/** Reviews open at the London midnight that starts this date. */
export function getReviewOpeningDate(lastBookedDate: IsoDate): IsoDate {
  return addDays(lastBookedDate, 1);
}
