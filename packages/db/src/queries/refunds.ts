import { and, asc, desc, gt, gte, inArray, isNotNull, or, type SQL, sql } from "drizzle-orm";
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

/** Matches word starts in a name, job title or PO number, or a whole e-mail address, invoice number or id. */
function matchesText(text: string): SQL {
  const { crewUserIds, companyIds, jobIds } = selectNameMatches(text);
  const email = text.toLowerCase();
  const id = isUuid(text) ? text : null;
  // A union, unlike `or` across joined tables, reads each branch from its own index.
  return sql`${bookings.id} = any(array(
    select ${id}::uuid
    union all select booking_id from ${payments} where id = ${id}
    union all select booking_id from ${invoices} where number = ${text.toUpperCase()}
    union all select id from ${bookings} where job_id = any(array(${jobIds}))
    union all select id from ${bookings} where crew_user_id = any(array(
      ${crewUserIds} union all select id from ${users} where email = ${email}))
    union all select id from ${bookings} where company_id = any(array(
      ${companyIds} union all select company_id from ${users} where email = ${email}))))`;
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
  const pencils = await selectPencilViews(db, now)
    .where(
      and(
        isNotNull(bookings.id),
        matchesFilter(filter, now),
        query ? matchesText(query) : undefined,
        isNewestFirst ? isBeforeCursor(bookings.id, request) : isAfterCursor,
      ),
    )
    .orderBy(isNewestFirst ? desc(bookings.id) : asc(bookings.id))
    .limit(limit + 1);
  return toPage(toBookingViews(pencils), request);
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
