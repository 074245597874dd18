import { and, count, eq, sql } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { companies } from "../schema/accounts";
import { bookings } from "../schema/bookings";
import { crewProfiles } from "../schema/profiles";
import { reviews } from "../schema/reviews";
import { lockCompany } from "./colleagues";
import { lockDiaries } from "./locks";
import type { Party } from "./parties";
import { isCompanyActive, isPublicReviewOf } from "./reviews";
import { companySummary } from "./summaries";

async function calculateRating(db: Database, subject: Party) {
  const rows = await db
    .select({
      ratingAvg: sql<number>`coalesce(avg(${reviews.stars}), 0)::float8`,
      ratingCount: count(),
    })
    .from(reviews)
    .innerJoin(bookings, eq(bookings.id, reviews.bookingId))
    .where(isPublicReviewOf(subject));
  return requireRow(rows);
}

/**
 * Recomputes the stored rating of each given party from its public reviews. Call it in the
 * transaction that adds or hides a review, refunds a booking or deletes an account, after that write.
 *
 * Each row is locked before its reviews are read, so that the last of several concurrent
 * transactions sees the others' writes. A company's lock follows the locks of `lockDiaries`.
 */
export async function refreshRatings(
  db: Database,
  { crewUserId, companyId }: { crewUserId?: string; companyId?: string },
): Promise<void> {
  if (crewUserId) {
    await lockDiaries(db, { crewUserIds: [crewUserId] });
    const rating = await calculateRating(db, { crewUserId });
    await db.update(crewProfiles).set(rating).where(eq(crewProfiles.userId, crewUserId));
  }
  if (companyId) {
    await lockCompany(db, companyId);
    const rating = await calculateRating(db, { companyId });
    await db.update(companies).set(rating).where(eq(companies.id, companyId));
  }
}

export async function findActiveCompanySummary(db: Database, companyId: string) {
  const [company] = await db
    .select(companySummary)
    .from(companies)
    .where(and(eq(companies.id, companyId), isCompanyActive(companies.id)));
  return company;
}
