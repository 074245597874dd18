import type { BookingDetail, Review } from "@dailies/api/types.gen";
import { formatDay } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

import { describePendingReview } from "./labels";

/** Returns why the booking cannot be reviewed now, or null if it can be or has been. */
export function findReviewNotice(
  { status, reviews }: BookingDetail,
  today: IsoDate,
): string | null {
  if (reviews.state === "upcoming") {
    return `Reviews open on ${formatDay(reviews.opensOn, today)}, the day after this booking ends.`;
  }
  if (reviews.state !== "unavailable") return null;
  if (status === "refunded") return "A refunded booking can’t be reviewed.";
  return status === "paid"
    ? "This booking can no longer be reviewed."
    : "Only a paid booking can be reviewed.";
}

export function hasReviewSection({ reviews }: BookingDetail): boolean {
  return reviews.state !== "unavailable" || reviews.received !== null;
}

export function listBookingReviews({ reviews }: BookingDetail): Review[] {
  return [reviews.received, reviews.written].filter((review) => review !== null);
}

export function describeReviewedWork({ pencil }: BookingDetail, today: IsoDate): string {
  return describePendingReview({ jobTitle: pencil.job.title, dates: pencil.dates }, today);
}
