import { and, eq, gt, gte, lt, lte, notExists, type SQL, sql } from "drizzle-orm";

import { type IsoDate } from "@dailies/rules/dates";

import type { Database } from "../client";
import { bookings } from "../schema/bookings";
import { notifications } from "../schema/notifications";
import { pencils } from "../schema/pencils";
import { hasOpenStatus } from "./day-facts";

/** Both parties are reminded in one transaction, so the crew member's row stands for both. */
function isUnsent(db: Database, dedupeKey: SQL<string>) {
  return notExists(
    db
      .select({ id: notifications.id })
      .from(notifications)
      .where(
        and(eq(notifications.userId, pencils.crewUserId), eq(notifications.dedupeKey, dedupeKey)),
      ),
  );
}

/** Lists open pencils that expire by `expiresBy` and were offered over `leadHours` before expiry. */
export function listDuePencilReminders(
  db: Database,
  { now, expiresBy, leadHours }: { now: Date; expiresBy: Date; leadHours: number },
) {
  const dedupeKey = sql<string>`concat_ws(':', 'pencil_expiring', ${pencils.id}, extract(epoch from ${pencils.expiresAt}))`;
  return db
    .select({ pencil: pencils, dedupeKey })
    .from(pencils)
    .where(
      and(
        hasOpenStatus(pencils),
        eq(pencils.isCapturing, false),
        gt(pencils.expiresAt, now),
        lte(pencils.expiresAt, expiresBy),
        sql`${pencils.expiresAt} - ${pencils.createdAt} > make_interval(hours => ${leadHours})`,
        isUnsent(db, dedupeKey),
      ),
    );
}

/** Lists the bookings that start on `firstDate` and were paid before `paidBefore`. */
export function listDueBookingReminders(db: Database, firstDate: IsoDate, paidBefore: Date) {
  const dedupeKey = sql<string>`concat_ws(':', 'booking_reminder', ${bookings.id})`;
  return db
    .select({ pencil: pencils, bookingId: bookings.id, dedupeKey })
    .from(bookings)
    .innerJoin(pencils, eq(pencils.id, bookings.pencilId))
    .where(
      and(
        eq(bookings.status, "paid"),
        lt(bookings.paidAt, paidBefore),
        gte(bookings.lastDate, firstDate),
        sql`${pencils.dates}[1] = ${firstDate}`,
        isUnsent(db, dedupeKey),
      ),
    );
}
