import { and, desc, eq, getTableColumns, lte, not, sql } from "drizzle-orm";

import type { Database } from "../client";
import { type Bindable, bindArray, type Bindings, definePreparedQuery } from "../prepared";
import {
  isBeforeCursor,
  type PageBounds,
  type PageRequest,
  toPageBounds,
  requireRow,
  toPage,
} from "../rows";
import { companies } from "../schema/accounts";
import { bookings } from "../schema/bookings";
import { jobs } from "../schema/jobs";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { hasOpenStatus, isAwaitingPaymentAt, isOpenAt, selectDayFacts } from "./day-facts";
import { hasParty, type Party } from "./parties";
import { companySummary, crewParty, jobSummary } from "./summaries";

export type PencilRow = typeof pencils.$inferSelect;
type NewPencil = typeof pencils.$inferInsert;

export async function insertPencil(db: Database, pencil: NewPencil) {
  return requireRow(await db.insert(pencils).values(pencil).returning());
}

const queryPencil = definePreparedQuery((db, { pencilId }: Bindings<{ pencilId: string }>) =>
  db.select().from(pencils).where(eq(pencils.id, pencilId)),
);

export async function findPencil(db: Database, pencilId: string): Promise<PencilRow | undefined> {
  const [pencil] = await queryPencil(db, { pencilId });
  return pencil;
}

export async function getPencilRow(db: Database, pencilId: string): Promise<PencilRow> {
  return requireRow(await queryPencil(db, { pencilId }));
}

export async function updatePencil(db: Database, pencilId: string, changes: Partial<NewPencil>) {
  return requireRow(
    await db.update(pencils).set(changes).where(eq(pencils.id, pencilId)).returning(),
  );
}

/** Lists the open pencils of a job or a party, oldest first. */
export function listOpenPencils(db: Database, owner: { jobId: string } | Party, now: Date) {
  return db
    .select()
    .from(pencils)
    .where(
      and(
        "jobId" in owner ? eq(pencils.jobId, owner.jobId) : hasParty(pencils, owner),
        isOpenAt(pencils, now),
      ),
    )
    .orderBy(pencils.sequence);
}

const queryFirstExpiringHold = definePreparedQuery(
  (db, { companyId, now }: Bindings<{ companyId: string; now: Date }>) => {
    const hold = db
      .select({
        id: pencils.id,
        crewUserId: pencils.crewUserId,
        expiresAt: pencils.expiresAt,
        holdCount: sql<number>`count(*) over ()::integer`.as("hold_count"),
      })
      .from(pencils)
      .where(and(eq(pencils.companyId, companyId), isAwaitingPaymentAt(pencils, now)))
      .orderBy(pencils.expiresAt, pencils.id)
      .limit(1)
      .as("hold");
    return db
      .select({
        pencilId: hold.id,
        crewName: crewProfiles.displayName,
        expiresAt: hold.expiresAt,
        holdCount: hold.holdCount,
      })
      .from(hold)
      .innerJoin(crewProfiles, eq(crewProfiles.userId, hold.crewUserId));
  },
);

/** Of the holds that the company can pay for, returns the first to expire and their count. */
export async function findFirstExpiringHold(db: Database, companyId: string, now: Date) {
  const [hold] = await queryFirstExpiringHold(db, { companyId, now });
  return hold;
}

/** Lists the pencils that have expired at `now` and still have an open stored status. */
export function listOverduePencils(db: Database, now: Date) {
  return db
    .select({ id: pencils.id, crewUserId: pencils.crewUserId })
    .from(pencils)
    .where(and(hasOpenStatus(pencils), lte(pencils.expiresAt, now), not(pencils.isCapturing)));
}

/** Selects pencils with their job, parties, rank and booking. */
export function selectPencilViews(db: Database, now: Bindable<Date>) {
  const rank = sql<number | null>`case when ${isOpenAt(pencils, now)} then (
    select max(array_position(facts.pencil_ids, ${pencils.id}))
    from ${selectDayFacts(pencils.crewUserId, pencils.dates, now)} as facts
  ) end`;
  return db
    .select({
      ...getTableColumns(pencils),
      rank,
      job: jobSummary,
      company: companySummary,
      crew: crewParty,
      isVatRegistered: sql<boolean>`${crewProfiles.vatNumber} is not null`,
      booking: getTableColumns(bookings),
    })
    .from(pencils)
    .innerJoin(jobs, eq(jobs.id, pencils.jobId))
    .innerJoin(companies, eq(companies.id, pencils.companyId))
    .innerJoin(crewProfiles, eq(crewProfiles.userId, pencils.crewUserId))
    .leftJoin(bookings, eq(bookings.pencilId, pencils.id));
}

export type PencilView = Awaited<ReturnType<typeof selectPencilViews>>[number];

type PencilKey = { pencilId: string } | { bookingId: string };

const queryPencilView = definePreparedQuery(
  (db, { key, now }: Bindings<{ key: PencilKey; now: Date }>) =>
    selectPencilViews(db, now).where(
      "pencilId" in key ? eq(pencils.id, key.pencilId) : eq(bookings.id, key.bookingId),
    ),
);

export async function findPencilView(db: Database, key: PencilKey, now: Date) {
  const [view] = await queryPencilView(db, { key, now });
  return view;
}

interface PencilListQuery extends PageBounds {
  party: Party;
  jobId: string | undefined;
  openOnly: boolean;
  now: Date;
}

const queryPencilViews = definePreparedQuery((db, query: Bindings<PencilListQuery>) =>
  selectPencilViews(db, query.now)
    .where(
      and(
        hasParty(pencils, query.party),
        query.jobId ? eq(pencils.jobId, query.jobId) : undefined,
        query.openOnly ? isOpenAt(pencils, query.now) : undefined,
        isBeforeCursor(pencils.id, query),
      ),
    )
    .orderBy(desc(pencils.id))
    .limit(query.rowLimit),
);

export async function listPencilViews(
  db: Database,
  party: Party,
  query: PageRequest & { jobId?: string; openOnly: boolean },
  now: Date,
) {
  const { jobId, openOnly } = query;
  const rows = await queryPencilViews(db, { party, jobId, openOnly, now, ...toPageBounds(query) });
  return toPage(rows, query);
}

interface PencilKeys {
  pencilIds: string[];
  bookingIds: string[];
}

const queryPencilViewsByIds = definePreparedQuery(
  (db, { keys, now }: Bindings<{ keys: PencilKeys; now: Date }>) => {
    const bookedPencilIds = db
      .select({ id: bookings.pencilId })
      .from(bookings)
      .where(sql`${bookings.id} = any(${bindArray(keys.bookingIds, "uuid")})`);
    return selectPencilViews(db, now)
      .where(
        sql`${pencils.id} = any(${bindArray(keys.pencilIds, "uuid")} || array${bookedPencilIds})`,
      )
      .orderBy(pencils.sequence);
  },
);

/** Lists the pencils that have one of `pencilIds` or belong to one of `bookingIds`, oldest first. */
export function listPencilViewsByIds(db: Database, keys: PencilKeys, now: Date) {
  return queryPencilViewsByIds(db, { keys, now });
}
