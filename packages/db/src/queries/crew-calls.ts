import { and, eq, getTableColumns, gte, sql, type SQL } from "drizzle-orm";

import type { Database } from "../client";
import { companies } from "../schema/accounts";
import { bookings } from "../schema/bookings";
import { callSheets, crewCalls } from "../schema/call-sheets";
import { jobs } from "../schema/jobs";
import { shoots } from "../schema/shoots";

type CrewCallRow = typeof crewCalls.$inferSelect;

/** Stores `call` as unconfirmed, with the next revision if it was sent before. */
export async function upsertCrewCall(
  db: Database,
  call: Omit<CrewCallRow, "revision" | "confirmedAt">,
) {
  await db
    .insert(crewCalls)
    .values({ ...call, revision: 1 })
    .onConflictDoUpdate({
      target: [crewCalls.callSheetId, crewCalls.bookingId],
      set: { ...call, revision: sql`${crewCalls.revision} + 1`, confirmedAt: null },
    });
}

/** Returns false if `revision` is not the stored one. An earlier `confirmedAt` is kept. */
export async function setCallConfirmed(
  db: Database,
  { callSheetId, bookingId, revision }: Pick<CrewCallRow, "callSheetId" | "bookingId" | "revision">,
  now: Date,
): Promise<boolean> {
  const rows = await db
    .update(crewCalls)
    .set({ confirmedAt: sql`coalesce(${crewCalls.confirmedAt}, ${now.toISOString()})` })
    .where(
      and(
        eq(crewCalls.callSheetId, callSheetId),
        eq(crewCalls.bookingId, bookingId),
        eq(crewCalls.revision, revision),
      ),
    )
    .returning({ revision: crewCalls.revision });
  return rows.length > 0;
}

function selectCrewCallViews(db: Database, crewUserId: string, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(crewCalls),
      date: callSheets.date,
      address: callSheets.address,
      notes: callSheets.notes,
      shootName: shoots.name,
      companyName: companies.name,
      grade: jobs.grade,
      booking: getTableColumns(bookings),
    })
    .from(crewCalls)
    .innerJoin(callSheets, eq(callSheets.id, crewCalls.callSheetId))
    .innerJoin(shoots, eq(shoots.id, callSheets.shootId))
    .innerJoin(companies, eq(companies.id, shoots.companyId))
    .innerJoin(bookings, eq(bookings.id, crewCalls.bookingId))
    .innerJoin(jobs, eq(jobs.id, bookings.jobId))
    .where(and(eq(bookings.crewUserId, crewUserId), eq(bookings.status, "paid"), condition));
}

export type CrewCallView = Awaited<ReturnType<typeof selectCrewCallViews>>[number];

export async function findCrewCallView(db: Database, crewUserId: string, callSheetId: string) {
  const [view] = await selectCrewCallViews(db, crewUserId, eq(callSheets.id, callSheetId));
  return view;
}

export function listCrewCallViews(
  db: Database,
  crewUserId: string,
  fromDate: string,
  limit: number,
) {
  // The condition on `lastDate` lets the index skip the crew member's past bookings.
  const isUpcoming = and(gte(bookings.lastDate, fromDate), gte(callSheets.date, fromDate));
  return selectCrewCallViews(db, crewUserId, isUpcoming).orderBy(callSheets.date).limit(limit);
}
