import { boolean, date, index, pgTable, primaryKey, unique, uuid } from "drizzle-orm/pg-core";

import { bookings } from "./bookings";
import { calendarSources, dayBlocks } from "./diary";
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

/** One row per date and source. A row with no source is a day that was marked by itself. */
export const unavailableDays = pgTable(
  "unavailable_days",
  {
    crewUserId: uuid()
      .notNull()
      .references(() => crewProfiles.userId),
    date: date().notNull(),
    blockId: uuid().references(() => dayBlocks.id, { onDelete: "cascade" }),
    calendarSourceId: uuid().references(() => calendarSources.id, { onDelete: "cascade" }),
  },
  (table) => [
    unique("unavailable_days_unique")
      .on(table.crewUserId, table.date, table.blockId, table.calendarSourceId)
      .nullsNotDistinct(),
    index().on(table.blockId),
    index().on(table.calendarSourceId),
  ],
);
