import { type Column, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { DayFacts } from "@dailies/rules/availability";

import type { Database } from "../client";
import { type Bindable, bindArray, type Bindings, definePreparedQuery } from "../prepared";
import { securedDays, unavailableDays } from "../schema/calendar";
import { pencils } from "../schema/pencils";

type PencilStateColumns = Record<"status" | "expiresAt" | "isCapturing", Column>;

/** The statuses are literals so that the planner can match the partial indexes. */
export function hasOpenStatus(pencil: PencilStateColumns): SQL {
  return sql`${pencil.status} in ('offered', 'held')`;
}

/** The SQL counterpart of `isPencilOpen(getPencilStatus(pencil, now))`. */
export function isOpenAt(pencil: PencilStateColumns, now: Bindable<Date>): SQL {
  return sql`(${hasOpenStatus(pencil)} and (${pencil.expiresAt} > ${now} or ${pencil.isCapturing}))`;
}

/** The SQL counterpart of `isAwaitingPayment`. */
export function isAwaitingPaymentAt(pencil: PencilStateColumns, now: Bindable<Date>): SQL {
  return sql`(${isOpenAt(pencil, now)} and ${pencil.status} = 'held' and not ${pencil.isCapturing})`;
}

const dayPencil = alias(pencils, "day_pencil");

/**
 * The only definition of a day's facts: a relation with one row for each of `dates` on which
 * `crewUserId` is not free. PostgreSQL computes only the columns that the caller reads.
 */
export function selectDayFacts(
  crewUserId: SQLWrapper,
  dates: SQLWrapper,
  now: Bindable<Date>,
): SQL {
  return sql`(
    select date,
      (array_remove(array_agg(booking_id), null))[1] as booking_id,
      array_remove(array_agg(pencil_id order by sequence), null) as pencil_ids,
      min(offered_at) as first_offered_at,
      bool_or(is_unavailable) as is_unavailable,
      bool_or(is_unavailable or booking_id is not null) as is_blocked,
      array_remove(array_agg(source_id), null) as source_ids
    from (
      select date, booking_id, null::uuid, null::bigint, null::timestamptz, false, null::uuid from ${securedDays}
      where ${securedDays.crewUserId} = ${crewUserId} and ${securedDays.isPaid}
      union all
      select unnest(${dayPencil.dates}), null, ${dayPencil.id}, ${dayPencil.sequence}, ${dayPencil.createdAt}, false, null
      from ${pencils} ${dayPencil}
      where ${dayPencil.crewUserId} = ${crewUserId} and ${isOpenAt(dayPencil, now)}
      union all
      select date, null, null, null, null, true, coalesce(block_id, calendar_source_id) from ${unavailableDays}
      where ${unavailableDays.crewUserId} = ${crewUserId}
    ) as fact (date, booking_id, pencil_id, sequence, offered_at, is_unavailable, source_id)
    where date = any(${dates})
    group by date
  )`;
}

/** A column with the facts of each of `dates` on which `crewUserId` is not free. */
export function selectBusyDays(crewUserId: SQL, dates: Bindable<string[]>, now: Bindable<Date>) {
  return sql<DayFacts[]>`(
    select coalesce(json_agg(busy_day), '[]') from (
      select date, booking_id as "bookingId", pencil_ids as "pencilIds",
        is_unavailable as "isUnavailable", source_ids as "sourceIds"
      from ${selectDayFacts(crewUserId, bindArray(dates, "date"), now)} as facts
    ) as busy_day
  )`;
}

/** Returns one entry for each of `dates`: the one in `busyDays`, or that of a free day. */
export function addFreeDays(busyDays: DayFacts[], dates: string[]): DayFacts[] {
  const busyDaysByDate = new Map(busyDays.map((facts) => [facts.date, facts]));
  return dates.map(
    (date) =>
      busyDaysByDate.get(date) ?? {
        date,
        bookingId: null,
        pencilIds: [],
        isUnavailable: false,
        sourceIds: [],
      },
  );
}

interface DayFactsQuery {
  crewUserIds: string[];
  dates: string[];
  now: Date;
}

const queryBusyDays = definePreparedQuery(
  (db, { crewUserIds, dates, now }: Bindings<DayFactsQuery>) =>
    db
      .select({
        crewUserId: sql<string>`crew.id`,
        busyDays: selectBusyDays(sql`crew.id`, dates, now),
      })
      .from(sql`unnest(${bindArray(crewUserIds, "uuid")}) as crew (id)`),
);

/** Loads the facts of `crewUserIds`. The result maps a user id to one entry for each of `dates`. */
export async function loadDayFacts(
  db: Database,
  { crewUserIds, dates, now }: DayFactsQuery,
): Promise<(crewUserId: string) => DayFacts[]> {
  const rows = await queryBusyDays(db, { crewUserIds, dates, now });
  const busyDaysByUserId = new Map(rows.map((row) => [row.crewUserId, row.busyDays]));
  return (crewUserId) => addFreeDays(busyDaysByUserId.get(crewUserId) ?? [], dates);
}
