import { and, asc, type Column, desc, eq, gte, inArray, lt, type SQL, sql } from "drizzle-orm";

import type { Database } from "../client";
import { type Bindable, type Bindings, definePreparedQuery } from "../prepared";
import { type PageBounds, type PageRequest, requireRow, toPage, toPageBounds } from "../rows";
import { bookings } from "../schema/bookings";
import { hasParty, type Party } from "./parties";
import { type PencilView, selectPencilViews } from "./pencils";

export type BookingRow = typeof bookings.$inferSelect;
type NewBooking = typeof bookings.$inferInsert;

export async function insertBooking(db: Database, booking: NewBooking) {
  return requireRow(await db.insert(bookings).values(booking).returning());
}

export async function updateBooking(db: Database, bookingId: string, changes: Partial<NewBooking>) {
  await db.update(bookings).set(changes).where(eq(bookings.id, bookingId));
}

export async function findPencilBooking(
  db: Database,
  pencilId: string,
): Promise<BookingRow | undefined> {
  const [booking] = await db.select().from(bookings).where(eq(bookings.pencilId, pencilId));
  return booking;
}

export function listCompanyBookingsByIds(db: Database, companyId: string, bookingIds: string[]) {
  return db
    .select()
    .from(bookings)
    .where(and(eq(bookings.companyId, companyId), inArray(bookings.id, bookingIds)))
    .orderBy(bookings.id);
}

export function isPaidBookingOf(parties: Record<"crewUserId" | "companyId", string | Column>) {
  return and(
    eq(bookings.crewUserId, parties.crewUserId),
    eq(bookings.companyId, parties.companyId),
    eq(bookings.status, "paid"),
  );
}

export async function hasPaidBooking(
  db: Database,
  parties: { crewUserId: string; companyId: string },
): Promise<boolean> {
  const rows = await db
    .select({ id: bookings.id })
    .from(bookings)
    .where(isPaidBookingOf(parties))
    .limit(1);
  return rows.length > 0;
}

export function toBookingViews(pencils: PencilView[]) {
  return pencils.flatMap((pencil) => (pencil.booking ? { ...pencil.booking, pencil } : []));
}

type BookingPageRequest = PageRequest & { endsFrom?: string; endsBefore?: string };

interface BookingListQuery extends PageBounds {
  party: Party;
  endsFrom: string | undefined;
  endsBefore: string | undefined;
  now: Date;
}

/** Defines a query like `listBookingViews`, for the bookings that also match `buildCondition`. */
export function defineBookingList(
  buildCondition?: (db: Database, party: Bindable<Party>) => SQL | undefined,
) {
  const queryPencils = definePreparedQuery((db, query: Bindings<BookingListQuery>) => {
    const { party, endsFrom, endsBefore, cursor } = query;
    const [direction, comparison] = endsFrom ? [asc, sql`>`] : [desc, sql`<`];
    const isAfterCursor = sql`(${bookings.lastDate}, ${bookings.id}) ${comparison}
      (select previous.last_date, previous.id from ${bookings} as previous where previous.id = ${cursor})`;
    return selectPencilViews(db, query.now)
      .where(
        and(
          hasParty(bookings, party),
          inArray(bookings.status, ["paid", "refunded"]),
          endsFrom ? gte(bookings.lastDate, endsFrom) : undefined,
          endsBefore ? lt(bookings.lastDate, endsBefore) : undefined,
          cursor ? isAfterCursor : undefined,
          buildCondition?.(db, party),
        ),
      )
      .orderBy(direction(bookings.lastDate), direction(bookings.id))
      .limit(query.rowLimit);
  });

  return async (db: Database, party: Party, page: BookingPageRequest, now: Date) => {
    const { endsFrom, endsBefore } = page;
    const query = { party, endsFrom, endsBefore, now, ...toPageBounds(page) };
    return toPage(toBookingViews(await queryPencils(db, query)), page);
  };
}

/** Lists paid and refunded bookings by last date: ascending if `endsFrom` is set, else descending. */
export const listBookingViews = defineBookingList();
