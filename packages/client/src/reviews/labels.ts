import type { PendingReview, Review } from "@dailies/api/types.gen";
import { formatMonth, summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";
import { MAX_STARS } from "@dailies/rules/reviews";
import { getGradeName } from "@dailies/rules/roles";
import { formatCount } from "@dailies/rules/text";

export const REVIEW_LABELS = {
  review: "Review",
  reviews: "Reviews",
  byCrew: "Reviews by crew",
  company: "Production",
  post: "Post review",
  read: "Read reviews",
  stars: "Rating",
  text: "Your review",
  views: "Reviews to show",
  write: "Write a review",
};

export const STAR_OPTIONS = Array.from({ length: MAX_STARS }, (_, index) => ({
  value: index + 1,
  label: formatCount(index + 1, "star"),
}));

export const REVIEW_VIEWS = [
  { value: "pending", label: "To write" },
  { value: "received", label: "Received" },
  { value: "written", label: "Written" },
] as const;
export type ReviewView = (typeof REVIEW_VIEWS)[number]["value"];

export const EMPTY_REVIEW_TEXTS = {
  pending: {
    title: "No reviews to write",
    description: "You can review a booking from the day after it ends.",
  },
  received: {
    title: "No reviews yet",
    description: "Reviews come only from paid bookings, once they have ended.",
  },
  written: {
    title: "You haven’t written a review yet",
    description: "Bookings that you can review are under To write.",
  },
};

export const NO_REVIEWS_TEXT = "No reviews yet. They come only from paid bookings.";
export const HIDDEN_REVIEW_TEXT = "Dailies staff have hidden this review. Only you can see it.";

export function formatStars(stars: number): string {
  return `${stars} out of ${MAX_STARS} stars`;
}

/** Which side of a review heads it. */
export type ShownParty = "author" | "subject";

export function getReviewParty(review: Review, shownParty: ShownParty) {
  return review[shownParty] ?? { id: review.id, name: "Anonymous", photoUrl: null };
}

/** Example: "1st AC · March 2027". */
export function describeReview({ jobTitle, grade, createdAt }: Review): string {
  return `${jobTitle ?? getGradeName(grade)} · ${formatMonth(toLondonDate(new Date(createdAt)))}`;
}

export function describePendingReview(
  { jobTitle, dates }: Pick<PendingReview, "jobTitle" | "dates">,
  today: IsoDate,
): string {
  return `${jobTitle} · ${summariseDates(dates, today)}`;
}
