import { and, eq, gt, sql } from "drizzle-orm";

import type { Database } from "../client";
import type { Bindable } from "../prepared";
import { type PageRequest, toPage } from "../rows";
import { bookings } from "../schema/bookings";
import { savedCrew } from "../schema/crew-list";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { threads } from "../schema/threads";
import { hasNoBlockWith } from "./blocks";
import { isPaidBookingOf } from "./bookings";
import { crewSummary } from "./summaries";

/** Matches the profiles that the company saved or has a paid booking with. */
export function isInCrewList(companyId: Bindable<string>) {
  return sql`${crewProfiles.userId} in (
    select ${savedCrew.crewUserId} from ${savedCrew} where ${savedCrew.companyId} = ${companyId}
    union all
    select ${bookings.crewUserId} from ${bookings}
    where ${bookings.companyId} = ${companyId} and ${bookings.status} = 'paid')`;
}

/** Matches the profiles that no suspension, deletion or block hides from the company. */
export function isVisibleTo(companyId: string) {
  return and(eq(crewProfiles.isListed, true), hasNoBlockWith({ companyId }, crewProfiles.userId));
}

function selectEntries(db: Database, companyId: string) {
  return db
    .select({
      ...crewSummary,
      id: crewProfiles.userId,
      town: crewProfiles.town,
      dayRatePence: crewProfiles.dayRatePence,
      isSaved: sql<boolean>`${savedCrew.crewUserId} is not null`,
      note: sql<string>`coalesce(${savedCrew.note}, '')`,
      bookingCount: db.$count(
        bookings,
        isPaidBookingOf({ companyId, crewUserId: crewProfiles.userId }),
      ),
    })
    .from(crewProfiles)
    .leftJoin(
      savedCrew,
      and(eq(savedCrew.companyId, companyId), eq(savedCrew.crewUserId, crewProfiles.userId)),
    );
}

export async function findCrewListEntry(db: Database, companyId: string, crewUserId: string) {
  const [entry] = await selectEntries(db, companyId).where(
    and(eq(crewProfiles.userId, crewUserId), isVisibleTo(companyId)),
  );
  return entry;
}

/** Lists the company's crew by name. */
export async function listCrewListEntries(db: Database, companyId: string, page: PageRequest) {
  const sortName = sql`lower(${crewProfiles.displayName})`;
  const isAfterCursor = sql`(${sortName}, ${crewProfiles.userId}) >
    (select lower(previous.display_name), previous.user_id from ${crewProfiles} as previous where previous.user_id = ${page.cursor})`;
  const rows = await selectEntries(db, companyId)
    .where(
      and(isInCrewList(companyId), isVisibleTo(companyId), page.cursor ? isAfterCursor : undefined),
    )
    .orderBy(sortName, crewProfiles.userId)
    .limit(page.limit + 1);
  return toPage(rows, page);
}

/** An undefined `note` keeps the stored one. */
export async function upsertSavedCrew(db: Database, entry: typeof savedCrew.$inferInsert) {
  await db
    .insert(savedCrew)
    .values(entry)
    .onConflictDoUpdate({ target: [savedCrew.companyId, savedCrew.crewUserId], set: entry });
}

export async function deleteSavedCrew(db: Database, companyId: string, crewUserId: string) {
  await db
    .delete(savedCrew)
    .where(and(eq(savedCrew.companyId, companyId), eq(savedCrew.crewUserId, crewUserId)));
}

export async function hasPencilOrMessage(db: Database, jobId: string, crewUserId: string) {
  const rows = await db
    .select({ id: pencils.id })
    .from(pencils)
    .where(and(eq(pencils.jobId, jobId), eq(pencils.crewUserId, crewUserId)))
    .unionAll(
      db
        .select({ id: threads.id })
        .from(threads)
        .where(
          and(
            eq(threads.jobId, jobId),
            eq(threads.crewUserId, crewUserId),
            gt(threads.lastSequence, 0),
          ),
        ),
    )
    .limit(1);
  return rows.length > 0;
}
