import { and, between, count, eq, gte, sql } from "drizzle-orm";

import type { DateRange } from "@dailies/rules/dates";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { bookings } from "../schema/bookings";
import { securedDays } from "../schema/calendar";
import { calendarFeeds } from "../schema/diary";
import { pencils } from "../schema/pencils";
import { crewProfiles } from "../schema/profiles";
import { isOpenAt } from "./day-facts";

export async function updateDiaryConfirmedAt(db: Database, userId: string, diaryConfirmedAt: Date) {
  await db.update(crewProfiles).set({ diaryConfirmedAt }).where(eq(crewProfiles.userId, userId));
}

/** A booking's subtotal is shared equally between its days, so it can span two periods. */
export async function sumBookedDays(db: Database, crewUserId: string, { from, to }: DateRange) {
  const dailyPence = sql`${bookings.subtotalPence} / cardinality(${pencils.dates})`;
  const rows = await db
    .select({
      dayCount: count(),
      earnedPence: sql`coalesce(sum(${dailyPence}), 0)`.mapWith(Number),
    })
    .from(securedDays)
    .innerJoin(bookings, eq(bookings.id, securedDays.bookingId))
    .innerJoin(pencils, eq(pencils.id, bookings.pencilId))
    .where(
      and(
        eq(securedDays.crewUserId, crewUserId),
        eq(securedDays.isPaid, true),
        between(securedDays.date, from, to),
      ),
    );
  return requireRow(rows);
}

/** An existing feed keeps its token. */
export async function insertFeed(db: Database, crewUserId: string, token: string) {
  await db.insert(calendarFeeds).values({ crewUserId, token }).onConflictDoNothing();
}

export async function deleteFeed(db: Database, crewUserId: string) {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.crewUserId, crewUserId));
}

export async function findFeed(db: Database, key: { crewUserId: string } | { token: string }) {
  const condition =
    "token" in key
      ? eq(calendarFeeds.token, key.token)
      : eq(calendarFeeds.crewUserId, key.crewUserId);
  const [feed] = await db.select().from(calendarFeeds).where(condition);
  return feed;
}

/** Returns the ids of the open pencils, and of the paid bookings that end on or after `from`. */
export async function listFeedRecordIds(
  db: Database,
  { crewUserId, from, now }: { crewUserId: string; from: string; now: Date },
) {
  const openPencils = await db
    .select({ id: pencils.id })
    .from(pencils)
    .where(and(eq(pencils.crewUserId, crewUserId), isOpenAt(pencils, now)));
  const paidBookings = await db
    .selectDistinct({ id: securedDays.bookingId })
    .from(securedDays)
    .where(
      and(
        eq(securedDays.crewUserId, crewUserId),
        eq(securedDays.isPaid, true),
        gte(securedDays.date, from),
      ),
    );
  return {
    pencilIds: openPencils.map(({ id }) => id),
    bookingIds: paidBookings.map(({ id }) => id),
  };
}
