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

const dayPencil = alias(pencils, "day_pencil");

/**
 * The only definition of a day's facts: a relation (date, booking_id, pencil_ids, is_unavailable,
 * source_ids) with one row for each of `dates` on which `crewUserId` is not free.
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
      bool_or(is_unavailable) as is_unavailable,
      array_remove(array_agg(source_id), null) as source_ids
    from (
      select date, booking_id, null::uuid, null::bigint, false, null::uuid from ${securedDays}
      where ${securedDays.crewUserId} = ${crewUserId} and ${securedDays.isPaid}
      union all
      select unnest(${dayPencil.dates}), null, ${dayPencil.id}, ${dayPencil.sequence}, false, null from ${pencils} ${dayPencil}
      where ${dayPencil.crewUserId} = ${crewUserId} and ${isOpenAt(dayPencil, now)}
      union all
      select date, null, null, null, true, coalesce(block_id, calendar_source_id) from ${unavailableDays}
      where ${unavailableDays.crewUserId} = ${crewUserId}
    ) as fact (date, booking_id, pencil_id, sequence, is_unavailable, source_id)
    where date = any(${dates})
    group by date
  )`;
}

interface DayFactsQuery {
  crewUserIds: string[];
  dates: string[];
  now: Date;
}

const queryDayFacts = definePreparedQuery(
  (db, { crewUserIds, dates, now }: Bindings<DayFactsQuery>) =>
    db
      .select({
        crewUserId: sql<string>`crew.id`,
        date: sql<string>`facts.date`,
        bookingId: sql<string | null>`facts.booking_id`,
        pencilIds: sql<string[]>`facts.pencil_ids`,
        isUnavailable: sql<boolean>`facts.is_unavailable`,
        sourceIds: sql<string[]>`facts.source_ids`,
      })
      .from(sql`unnest(${bindArray(crewUserIds, "uuid")}) as crew (id)`)
      .crossJoinLateral(
        sql`${selectDayFacts(sql`crew.id`, bindArray(dates, "date"), now)} as facts`,
      ),
);

/** Loads the facts of `crewUserIds`. The result maps a user id to one entry for each of `dates`. */
export async function loadDayFacts(
  db: Database,
  { crewUserIds, dates, now }: DayFactsQuery,
): Promise<(crewUserId: string) => DayFacts[]> {
  const rows = await queryDayFacts(db, { crewUserIds, dates, now });
  const factsByKey = new Map(
    rows.map(({ crewUserId, ...facts }) => [`${crewUserId} ${facts.date}`, facts]),
  );
  return (crewUserId) =>
    dates.map(
      (date) =>
        factsByKey.get(`${crewUserId} ${date}`) ?? {
          date,
          bookingId: null,
          pencilIds: [],
          isUnavailable: false,
          sourceIds: [],
        },
    );
}
