import { createReview } from "@dailies/core/reviews/create";
import {
  listCompanyReviews,
  listCrewReviews,
  listPendingReviews,
  listReceivedReviews,
  listWrittenReviews,
  requireCompanySummary,
} from "@dailies/core/reviews/read";

import { signedIn } from "../orpc/context";

const { reviews } = signedIn;

export const reviewsProcedures = {
  create: reviews.create.handler(({ context, input }) => createReview(context, input)),
  listPending: reviews.listPending.handler(({ context, input }) =>
    listPendingReviews(context, input),
  ),
  listReceived: reviews.listReceived.handler(({ context, input }) =>
    listReceivedReviews(context, input),
  ),
  listWritten: reviews.listWritten.handler(({ context, input }) =>
    listWrittenReviews(context, input),
  ),
  listOfCrew: reviews.listOfCrew.handler(({ context, input }) =>
    listCrewReviews(context, input.userId, input),
  ),
  listOfCompany: reviews.listOfCompany.handler(({ context, input }) =>
    listCompanyReviews(context, input.id, input),
  ),
  getCompanyRating: reviews.getCompanyRating.handler(({ context, input }) =>
    requireCompanySummary(context, input.id),
  ),
};
