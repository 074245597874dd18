import { and, type Column, desc, eq, getTableColumns, isNull, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, requireRow, toPage } from "../rows";
import { companies, users } from "../schema/accounts";
import { bookings } from "../schema/bookings";
import { jobs } from "../schema/jobs";
import { crewProfiles } from "../schema/profiles";
import { reviews } from "../schema/reviews";
import { getPartyRole, hasParty, type Party } from "./parties";
import { crewSummary, isUserDeleted } from "./summaries";

export function isCrewActive(crewUserId: Column): SQL {
  return sql`exists (select from ${users} as crew_user
    where crew_user.id = ${crewUserId} and crew_user.deleted_at is null)`;
}

/** A company is active until its last owner's account is deleted, even if that owner has left. */
export function isCompanyActive(companyId: Column): SQL {
  const company = alias(companies, "company");
  // Scalar subqueries, because `exists` with a join slows down as the tables grow.
  return sql`(select not ${isUserDeleted(company.ownerUserId)} from ${companies} ${company}
    where ${company.id} = ${companyId})`;
}

/** Excludes reviews of refunded bookings and of deleted accounts. Needs a join with `bookings`. */
const isCurrent = and(
  eq(bookings.status, "paid"),
  sql`case ${reviews.authorRole} when 'crew' then ${isCompanyActive(reviews.companyId)}
    else ${isCrewActive(reviews.crewUserId)} end`,
);

/** The reviews of `subject` that are shown and that count in its rating. Needs a join with `bookings`. */
export function isPublicReviewOf(subject: Party) {
  return and(
    hasParty(reviews, subject),
    eq(reviews.authorRole, "crewUserId" in subject ? "production" : "crew"),
    isNull(reviews.hiddenAt),
    isCurrent,
  );
}

function selectReviewViews(db: Database) {
  return db
    .select({
      ...getTableColumns(reviews),
      isAnonymous: sql<boolean>`${users.deletedAt} is not null or ${users.suspendedAt} is not null`,
      job: { title: jobs.title, grade: jobs.grade },
      company: { id: companies.id, name: companies.name, ownerUserId: companies.ownerUserId },
      crew: crewSummary,
    })
    .from(reviews)
    .innerJoin(bookings, eq(bookings.id, reviews.bookingId))
    .innerJoin(users, eq(users.id, reviews.authorUserId))
    .innerJoin(jobs, eq(jobs.id, reviews.jobId))
    .innerJoin(companies, eq(companies.id, reviews.companyId))
    .innerJoin(crewProfiles, eq(crewProfiles.userId, reviews.crewUserId));
}

export type ReviewView = Awaited<ReturnType<typeof selectReviewViews>>[number];

async function listReviewPage(db: Database, condition: SQL | undefined, page: PageRequest) {
  const rows = await selectReviewViews(db)
    .where(and(condition, isBeforeCursor(reviews.id, page)))
    .orderBy(desc(reviews.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

export function listReviewsOf(db: Database, subject: Party, page: PageRequest) {
  return listReviewPage(db, isPublicReviewOf(subject), page);
}

function isWrittenBy(author: Party) {
  return and(hasParty(reviews, author), eq(reviews.authorRole, getPartyRole(author)));
}

/** Includes hidden reviews. */
export function listReviewsBy(db: Database, author: Party, page: PageRequest) {
  return listReviewPage(db, and(isWrittenBy(author), isCurrent), page);
}

/** Also includes reviews of refunded bookings and of deleted accounts. */
export function listAllReviewsBy(db: Database, author: Party, page: PageRequest) {
  return listReviewPage(db, isWrittenBy(author), page);
}

/** Includes hidden reviews. */
export function listBookingReviews(db: Database, bookingId: string): Promise<ReviewView[]> {
  return selectReviewViews(db).where(and(eq(reviews.bookingId, bookingId), isCurrent));
}

export async function insertReview(
  db: Database,
  review: typeof reviews.$inferInsert,
): Promise<ReviewView> {
  const { id } = requireRow(await db.insert(reviews).values(review).returning({ id: reviews.id }));
  return requireRow(await selectReviewViews(db).where(eq(reviews.id, id)));
}

export async function findReview(db: Database, reviewId: string) {
  const [review] = await db.select().from(reviews).where(eq(reviews.id, reviewId));
  return review;
}

export async function hideReviewRow(db: Database, reviewId: string, hiddenAt: Date) {
  return requireRow(
    await db.update(reviews).set({ hiddenAt }).where(eq(reviews.id, reviewId)).returning(),
  );
}
