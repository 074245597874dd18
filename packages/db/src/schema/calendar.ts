import { boolean, date, index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { bookings } from "./bookings";
import { jobs } from "./jobs";
import { crewProfiles } from "./profiles";

/** The primary key makes a double booking unstorable. */
export const securedDays = pgTable(
  "secured_days",
  {
    crewUserId: uuid()
      .notNull()
      .references(() => crewProfiles.userId),
    date: date().notNull(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    /** False while the booking's payment is capturing. */
    isPaid: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.crewUserId, table.date] }),
    index().on(table.jobId, table.date),
    index().on(table.bookingId),
  ],
);

export const unavailableDays = pgTable(
  "unavailable_days",
  {
    crewUserId: uuid()
      .notNull()
      .references(() => crewProfiles.userId),
    date: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.crewUserId, table.date] })],
);
