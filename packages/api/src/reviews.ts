import { oc } from "@orpc/contract";
import * as z from "zod";

import { USER_ROLES } from "@dailies/rules/accounts";
import { LIMITS } from "@dailies/rules/limits";
import { MAX_STARS, REVIEW_STATES } from "@dailies/rules/reviews";

import { CompanySummary } from "./companies";
import { CrewParty } from "./crew";
import { defineText, Id, IdParam } from "./fields";
import { definePage, PageQuery } from "./paging";

const STARS_MESSAGE = `Choose from 1 to ${MAX_STARS} stars.`;

const ReviewParty = z
  .object({
    id: z.string().describe("A crew member's user id, or a company's id."),
    name: z.string(),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: "ReviewParty" });

export const Review = z
  .object({
    id: z.string(),
    bookingId: z.string(),
    authorRole: z.enum(USER_ROLES),
    authorUserId: z.string().nullable(),
    author: ReviewParty.nullable().describe(
      "Null if the author's account is deleted or suspended.",
    ),
    subjectUserId: z.string(),
    subject: ReviewParty,
    grade: z.string(),
    jobTitle: z.string().nullable().describe("Null in public lists."),
    stars: z.number(),
    text: z.string(),
    isHidden: z.boolean().describe("Only its author can read a review that staff have hidden."),
    createdAt: z.date(),
  })
  .meta({ id: "Review" });
export type Review = z.infer<typeof Review>;

export const BookingReviews = z
  .object({
    state: z.enum(REVIEW_STATES).describe("The state of the reader's own review."),
    opensOn: z.string(),
    written: Review.nullable(),
    received: Review.nullable(),
  })
  .meta({ id: "BookingReviews" });
export type BookingReviews = z.infer<typeof BookingReviews>;

export const PendingReview = z
  .object({
    bookingId: z.string(),
    jobTitle: z.string(),
    dates: z.array(z.string()),
    company: CompanySummary,
    crew: CrewParty,
  })
  .meta({ id: "PendingReview" });
export type PendingReview = z.infer<typeof PendingReview>;

export const ReviewInput = IdParam.extend({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(MAX_STARS, STARS_MESSAGE),
  text: defineText("Your review", LIMITS.reviewLength).default(""),
});
export type ReviewInput = z.infer<typeof ReviewInput>;

export const reviewsContract = {
  create: oc
    .route({
      method: "POST",
      path: "/bookings/{id}/reviews",
      summary: "Review the other side of a booking",
    })
    .input(ReviewInput)
    .output(Review),
  listPending: oc
    .route({
      method: "GET",
      path: "/reviews/pending",
      summary: "List own bookings that are open for review",
    })
    .input(PageQuery)
    .output(definePage(PendingReview)),
  listReceived: oc
    .route({ method: "GET", path: "/reviews/received", summary: "List the reviews of own side" })
    .input(PageQuery)
    .output(definePage(Review)),
  listWritten: oc
    .route({ method: "GET", path: "/reviews/written", summary: "List the reviews by own side" })
    .input(PageQuery)
    .output(definePage(Review)),
  listOfCrew: oc
    .route({
      method: "GET",
      path: "/crew/{userId}/reviews",
      summary: "List the reviews of a crew member",
    })
    .input(PageQuery.extend({ userId: Id }))
    .output(definePage(Review)),
  listOfCompany: oc
    .route({
      method: "GET",
      path: "/companies/{id}/reviews",
      summary: "List the reviews of a production",
    })
    .input(PageQuery.extend({ id: Id }))
    .output(definePage(Review)),
  getCompanyRating: oc
    .route({
      method: "GET",
      path: "/companies/{id}/rating",
      summary: "Get a production's name and rating",
    })
    .input(IdParam)
    .output(CompanySummary),
};
