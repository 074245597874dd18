import {
  and,
  asc,
  desc,
  gt,
  gte,
  inArray,
  isNotNull,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";
import { validate as isUuid } from "uuid";

import { toLondonDate } from "@dailies/rules/london-time";
import {
  BOOKING_FLAGS,
  type BookingFlag,
  type StaffBookingFilter,
  UNRESOLVED_PAYMENT_TIMEOUT_MS,
} from "@dailies/rules/refunds";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, toPage } from "../rows";
import { users } from "../schema/accounts";
import { bookings } from "../schema/bookings";
import { cancellations } from "../schema/cancellations";
import { invoices } from "../schema/invoices";
import { payments } from "../schema/payments";
import { toBookingViews } from "./bookings";
import { selectNameMatches } from "./name-matches";
import { selectPencilViews } from "./pencils";

function buildFlagConditions(now: Date): Record<BookingFlag, SQL> {
  const unresolvedSince = new Date(now.getTime() - UNRESOLVED_PAYMENT_TIMEOUT_MS).toISOString();
  return {
    cancellation_requested: sql`${bookings.id} = any(array(
      select booking_id from ${cancellations} where status = 'open'))`,
    payment_unresolved: sql`${bookings.id} = any(array(
      select booking_id from ${payments}
      where status in ('capturing', 'voiding', 'refunding') and status_changed_at <= ${unresolvedSince}))`,
    refund_refused: sql`${bookings.id} = any(array(
      select booking_id from ${payments} where refund_refusal is not null))`,
    party_suspended: sql`(${bookings.status} = 'paid' and (
      ${bookings.crewUserId} = any(array(select id from ${users} where suspended_at is not null))
      or ${bookings.companyId} = any(array(select company_id from ${users} where suspended_at is not null))))`,
  };
}

function matchesFilter(filter: StaffBookingFilter, now: Date): SQL | undefined {
  const flags = buildFlagConditions(now);
  const isUpcoming = gte(bookings.lastDate, toLondonDate(now));
  return {
    cancellations: flags.cancellation_requested,
    attention: or(
      flags.payment_unresolved,
      flags.refund_refused,
      and(flags.party_suspended, isUpcoming),
    ),
    suspended: flags.party_suspended,
    all: undefined,
  }[filter];
}

/**
 * Matches word starts in a name, job title or PO number, or a whole e-mail address, invoice number or
 * id. `selectPageIds` selects at most one page of the bookings that meet its condition.
 */
function matchesText(text: string, selectPageIds: (condition: SQL) => SQLWrapper): SQL {
  const { crewUserIds, companyIds, jobIds } = selectNameMatches(text);
  const email = text.toLowerCase();
  const id = isUuid(text) ? text : null;
  const conditions = [
    sql`id = any(array(
      select ${id}::uuid
      union all select booking_id from ${payments} where id = ${id}
      union all select booking_id from ${invoices} where number = ${text.toUpperCase()}))`,
    sql`job_id = any(array(${jobIds}))`,
    // As a join, a common name is found by reading the newest bookings, and a rare one by its index.
    sql`crew_user_id in (${crewUserIds})`,
    sql`crew_user_id in (select id from ${users} where email = ${email})`,
    sql`company_id = any(array(
      ${companyIds} union all select company_id from ${users} where email = ${email}))`,
  ];
  // A union, unlike `or` across joined tables, reads each branch from its own index.
  return sql`${bookings.id} = any(array(${sql.join(conditions.map(selectPageIds), sql` union all `)}))`;
}

/** Lists bookings of every status: newest first for filter `all`, and oldest first for a queue. */
export async function searchBookingViews(
  db: Database,
  request: PageRequest & { filter: StaffBookingFilter; query?: string },
  now: Date,
) {
  const { filter, query, cursor, limit } = request;
  const isNewestFirst = filter === "all";
  const isAfterCursor = cursor ? gt(bookings.id, cursor) : undefined;
  const isInScope = and(
    matchesFilter(filter, now),
    isNewestFirst ? isBeforeCursor(bookings.id, request) : isAfterCursor,
  );
  const order = isNewestFirst ? desc(bookings.id) : asc(bookings.id);
  const selectPageIds = (condition: SQL) =>
    db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(isInScope, condition))
      .orderBy(order)
      .limit(limit + 1);
  const pencils = await selectPencilViews(db, now)
    .where(and(isNotNull(bookings.id), query ? matchesText(query, selectPageIds) : isInScope))
    .orderBy(order)
    .limit(limit + 1);
  return toPage(toBookingViews(pencils), request);
}

export function countStaffBookings(
  db: Database,
  filter: StaffBookingFilter,
  now: Date,
): Promise<number> {
  return db.$count(bookings, matchesFilter(filter, now));
}

/** Maps each of `bookingIds` to its flags. */
export async function loadBookingFlags(db: Database, bookingIds: string[], now: Date) {
  const conditions = buildFlagConditions(now);
  const cases = BOOKING_FLAGS.map((flag) => sql`case when ${conditions[flag]} then ${flag} end`);
  const rows = await db
    .select({
      id: bookings.id,
      flags: sql<BookingFlag[]>`array_remove(array[${sql.join(cases, sql`, `)}], null)`,
    })
    .from(bookings)
    .where(inArray(bookings.id, bookingIds));
  return new Map(rows.map((row) => [row.id, row.flags]));
}
