import { and, desc, eq, gte, inArray, isNull, lte, notExists, or } from "drizzle-orm";

import type { Database } from "../client";
import { companies, users } from "../schema/accounts";
import { bookings } from "../schema/bookings";
import { jobs } from "../schema/jobs";
import { payments } from "../schema/payments";
import { pencils } from "../schema/pencils";
import { sessions } from "../schema/sessions";
import { deletePendingEmailChange } from "./email-changes";
import { hasParty, type Party } from "./parties";
import { deleteSignInCode } from "./sessions";

/** Finds the party's last booking that is paid and not over, or whose money is moving. */
export async function findUnfinishedBooking(db: Database, party: Party, today: string) {
  const [booking] = await db
    .select({
      id: bookings.id,
      jobTitle: jobs.title,
      dates: pencils.dates,
      paymentStatus: payments.status,
    })
    .from(bookings)
    .innerJoin(payments, eq(payments.bookingId, bookings.id))
    .innerJoin(pencils, eq(pencils.id, bookings.pencilId))
    .innerJoin(jobs, eq(jobs.id, bookings.jobId))
    .where(
      and(
        hasParty(bookings, party),
        or(
          inArray(payments.status, ["capturing", "refunding"]),
          and(eq(payments.status, "captured"), gte(bookings.lastDate, today)),
        ),
      ),
    )
    .orderBy(desc(bookings.lastDate))
    .limit(1);
  return booking;
}

/** Deletes the user's sessions, their push tokens by cascade, and any pending codes. */
export async function deleteCredentials(db: Database, user: { id: string; email: string }) {
  await deletePendingEmailChange(db, user.id);
  await deleteSignInCode(db, user.email);
  await db.delete(sessions).where(eq(sessions.userId, user.id));
}

/** Lists the companies of which `userId` was the last member. */
export async function listAbandonedCompanyIds(db: Database, userId: string): Promise<string[]> {
  const members = db.select({ id: users.id }).from(users).where(eq(users.companyId, companies.id));
  const rows = await db
    .select({ id: companies.id })
    .from(companies)
    .where(and(eq(companies.ownerUserId, userId), notExists(members)));
  return rows.map((company) => company.id);
}

export async function listUnfinishedDeletionIds(db: Database, deletedBy: Date): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(and(lte(users.deletedAt, deletedBy), isNull(users.deletionFinishedAt)));
  return rows.map((user) => user.id);
}
