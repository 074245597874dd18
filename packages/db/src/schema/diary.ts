import { sql } from "drizzle-orm";
import { boolean, date, index, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";

import { CALENDAR_SOURCE_KINDS } from "@dailies/rules/calendar-sources";

import { instant, primaryId } from "./columns";
import { crewProfiles } from "./profiles";

const crewReference = () =>
  uuid()
    .notNull()
    .references(() => crewProfiles.userId);

/** A block's dates are rows of `unavailable_days`. */
export const dayBlocks = pgTable(
  "day_blocks",
  {
    id: primaryId(),
    crewUserId: crewReference(),
    note: text(),
    weekdays: smallint().array(),
  },
  (table) => [index().on(table.crewUserId)],
);

export const outsidePencils = pgTable(
  "outside_pencils",
  {
    id: primaryId(),
    crewUserId: crewReference(),
    note: text().notNull(),
    /** Sorted and unique. */
    dates: date().array().notNull(),
  },
  (table) => [index().on(table.crewUserId)],
);

/** A source's dates are rows of `unavailable_days`. Nothing else of its events is stored. */
export const calendarSources = pgTable(
  "calendar_sources",
  {
    id: primaryId(),
    crewUserId: crewReference(),
    kind: text({ enum: CALENDAR_SOURCE_KINDS }).notNull(),
    name: text().notNull(),
    /** A subscription's address. It is a credential, so no response or log includes it. */
    url: text(),
    includesFreeEvents: boolean().notNull().default(false),
    /** When the dates were last replaced. */
    updatedAt: instant().notNull(),
    /** Null except for a subscription. */
    nextRefreshAt: instant(),
    problem: text(),
  },
  (table) => [
    index().on(table.crewUserId),
    index("calendar_sources_refresh_index")
      .on(table.nextRefreshAt)
      .where(sql`next_refresh_at is not null`),
  ],
);

export const calendarFeeds = pgTable("calendar_feeds", {
  crewUserId: crewReference().primaryKey(),
  token: text().notNull().unique(),
});
