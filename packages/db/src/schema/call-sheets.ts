import { date, index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { bookings } from "./bookings";
import { instant, primaryId } from "./columns";
import { shoots } from "./shoots";

/** A row exists from the first send, and always holds what was last sent. */
export const callSheets = pgTable(
  "call_sheets",
  {
    id: primaryId(),
    shootId: uuid()
      .notNull()
      .references(() => shoots.id),
    date: date().notNull(),
    address: text().notNull(),
    notes: text().notNull(),
    sentByUserId: uuid()
      .notNull()
      .references(() => users.id),
    sentAt: instant().notNull(),
  },
  (table) => [unique("call_sheets_shoot_date_unique").on(table.shootId, table.date)],
);

/** One booking's line on a call sheet. It grants access only while the booking is paid. */
export const crewCalls = pgTable(
  "crew_calls",
  {
    callSheetId: uuid()
      .notNull()
      .references(() => callSheets.id, { onDelete: "cascade" }),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    callTime: text().notNull(),
    /** Incremented whenever the address, the notes or this call time changes. */
    revision: integer().notNull(),
    sentAt: instant().notNull(),
    confirmedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.callSheetId, table.bookingId] }),
    index().on(table.bookingId),
  ],
);
