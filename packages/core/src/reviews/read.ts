import type { Page, PageQuery } from "@dailies/api/paging";
import type { PendingReview, Review } from "@dailies/api/reviews";
import type { Party } from "@dailies/db/queries/parties";
import { listUnreviewedBookings } from "@dailies/db/queries/review-prompts";
import { findActiveCompanySummary } from "@dailies/db/queries/review-ratings";
import { listReviewsBy, listReviewsOf, type ReviewView } from "@dailies/db/queries/reviews";

import { isParty, requireParty } from "../access";
import type { Actor, ActorContext } from "../context";
import { requireVisibleCrew } from "../crew/require-crew";
import { mapPage } from "../paging";
import { NotFoundError } from "../refusal";

export function toReview(actor: Actor, view: ReviewView): Review {
  const crew = { id: view.crew.userId, name: view.crew.displayName, photoUrl: view.crew.photoUrl };
  const company = { id: view.company.id, name: view.company.name, photoUrl: null };
  const isByCrew = view.authorRole === "crew";
  const author = isByCrew ? crew : company;
  return {
    id: view.id,
    bookingId: view.bookingId,
    authorRole: view.authorRole,
    authorUserId: view.isAnonymous ? null : view.authorUserId,
    author: view.isAnonymous ? null : author,
    subjectUserId: isByCrew ? view.company.ownerUserId : view.crewUserId,
    subject: isByCrew ? company : crew,
    grade: view.job.grade,
    jobTitle: isParty(actor, view) && !view.isAnonymous ? view.job.title : null,
    stars: view.stars,
    text: view.text,
    isHidden: view.hiddenAt !== null,
    createdAt: view.createdAt,
  };
}

/** Omits job titles for every reader, so that a profile's preview matches what others see. */
async function listPublicReviews({ db, actor }: ActorContext, subject: Party, page: PageQuery) {
  const views = await listReviewsOf(db, subject, page);
  return mapPage(views, (view) => ({ ...toReview(actor, view), jobTitle: null }));
}

export async function listReceivedReviews(
  { db, actor }: ActorContext,
  page: PageQuery,
): Promise<Page<Review>> {
  const views = await listReviewsOf(db, requireParty(actor), page);
  return mapPage(views, (view) => toReview(actor, view));
}

export async function listWrittenReviews(
  { db, actor }: ActorContext,
  page: PageQuery,
): Promise<Page<Review>> {
  const views = await listReviewsBy(db, requireParty(actor), page);
  return mapPage(views, (view) => toReview(actor, view));
}

export async function listPendingReviews(
  { db, actor, clock }: ActorContext,
  page: PageQuery,
): Promise<Page<PendingReview>> {
  const bookings = await listUnreviewedBookings(db, requireParty(actor), page, clock.now());
  return mapPage(bookings, ({ id, pencil: { job, dates, company, crew } }) => ({
    bookingId: id,
    jobTitle: job.title,
    dates,
    company,
    crew,
  }));
}

export async function listCrewReviews(
  context: ActorContext,
  crewUserId: string,
  page: PageQuery,
): Promise<Page<Review>> {
  await requireVisibleCrew(context, crewUserId);
  return listPublicReviews(context, { crewUserId }, page);
}

export async function requireCompanySummary({ db }: ActorContext, companyId: string) {
  const company = await findActiveCompanySummary(db, companyId);
  if (!company) throw new NotFoundError("production");
  return company;
}

export async function listCompanyReviews(
  context: ActorContext,
  companyId: string,
  page: PageQuery,
): Promise<Page<Review>> {
  await requireCompanySummary(context, companyId);
  return listPublicReviews(context, { companyId }, page);
}
