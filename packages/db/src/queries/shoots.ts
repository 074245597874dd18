import { and, desc, eq, exists, getTableColumns, inArray, ne, or, sql } from "drizzle-orm";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, requireRow, toPage } from "../rows";
import { bookings } from "../schema/bookings";
import { jobs } from "../schema/jobs";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { shoots } from "../schema/shoots";
import { crewCardColumns } from "./crew";
import { type CrewFilters, matchesCrewFilters } from "./crew-filters";
import { isOpenAt } from "./day-facts";
import { selectPencilViews } from "./pencils";

export type ShootRow = typeof shoots.$inferSelect;
type NewShoot = typeof shoots.$inferInsert;

export async function insertShoot(db: Database, shoot: NewShoot) {
  return requireRow(await db.insert(shoots).values(shoot).returning());
}

export async function findShoot(db: Database, shootId: string): Promise<ShootRow | undefined> {
  const [shoot] = await db.select().from(shoots).where(eq(shoots.id, shootId));
  return shoot;
}

export async function updateShootRow(db: Database, shootId: string, changes: Partial<NewShoot>) {
  await db.update(shoots).set(changes).where(eq(shoots.id, shootId));
}

/** A shoot's roles are its jobs that are not cancelled. */
function isRoleOf(shootId: string | typeof shoots.id) {
  return and(eq(jobs.shootId, shootId), ne(jobs.status, "cancelled"));
}

export async function listCompanyShoots(
  db: Database,
  companyId: string,
  page: PageRequest,
  now: Date,
) {
  const jobIds = db.select({ id: jobs.id }).from(jobs).where(isRoleOf(shoots.id));
  const rows = await db
    .select({
      ...getTableColumns(shoots),
      roleCount: db.$count(jobs, isRoleOf(shoots.id)),
      pencilCount: db.$count(
        pencils,
        and(sql`${pencils.jobId} = any(array${jobIds})`, isOpenAt(pencils, now)),
      ),
      bookingCount: db.$count(
        bookings,
        and(sql`${bookings.jobId} = any(array${jobIds})`, eq(bookings.status, "paid")),
      ),
    })
    .from(shoots)
    .where(and(eq(shoots.companyId, companyId), isBeforeCursor(shoots.id, page)))
    .orderBy(desc(shoots.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}

/** Lists a shoot's roles in creation order. */
export function listShootJobs(db: Database, shootId: string) {
  return db.select().from(jobs).where(isRoleOf(shootId)).orderBy(jobs.id);
}

/** Lists a shoot's roles, and its cancelled jobs on which a paid booking stands. */
export function listMovableJobs(db: Database, shootId: string) {
  const paidBooking = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.jobId, jobs.id), eq(bookings.status, "paid")));
  return db
    .select()
    .from(jobs)
    .where(and(eq(jobs.shootId, shootId), or(ne(jobs.status, "cancelled"), exists(paidBooking))))
    .orderBy(jobs.id);
}

/** Lists a shoot's open and paid pencils, including those of cancelled jobs, oldest first. */
export function listCommittedPencilViews(db: Database, shootId: string, now: Date) {
  return selectPencilViews(db, now)
    .where(and(eq(jobs.shootId, shootId), or(isOpenAt(pencils, now), eq(bookings.status, "paid"))))
    .orderBy(pencils.sequence);
}

/** Lists the open, paid and declined pencils of a shoot's roles, oldest first. */
export function listShootPencilViews(db: Database, shootId: string, now: Date) {
  return selectPencilViews(db, now)
    .where(
      and(
        isRoleOf(shootId),
        or(isOpenAt(pencils, now), eq(bookings.status, "paid"), eq(pencils.status, "declined")),
      ),
    )
    .orderBy(pencils.sequence);
}

/** Lists those of `pencilIds` that belong to a shoot, in any status, oldest first. */
export function listShootPencilViewsByIds(
  db: Database,
  shootId: string,
  pencilIds: string[],
  now: Date,
) {
  return selectPencilViews(db, now)
    .where(and(eq(jobs.shootId, shootId), inArray(pencils.id, pencilIds)))
    .orderBy(pencils.sequence);
}

/** Lists the crew who are held or were booked on each of `jobIds`, and who match `filters`. */
export function listJobCrew(db: Database, jobIds: string[], filters: CrewFilters, today: string) {
  return db
    .select({ jobId: pencils.jobId, profile: crewCardColumns })
    .from(pencils)
    .innerJoin(crewProfiles, eq(crewProfiles.userId, pencils.crewUserId))
    .where(
      and(
        inArray(pencils.jobId, jobIds),
        inArray(pencils.status, ["held", "booked"]),
        matchesCrewFilters(filters, today),
      ),
    )
    .groupBy(pencils.jobId, crewProfiles.userId)
    .orderBy(sql`min(${pencils.sequence})`);
}
