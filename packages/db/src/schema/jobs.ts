import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { JOB_STATUSES } from "@dailies/rules/jobs";

import { companies } from "./accounts";
import { instant, locationColumns, primaryId } from "./columns";
import { toJobVector } from "./name-search";
import { shoots } from "./shoots";

export const jobs = pgTable(
  "jobs",
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    shootId: uuid().references(() => shoots.id),
    /** The role of an earlier shoot that this job copies. Its crew are suggested first. */
    templateJobId: uuid().references((): AnyPgColumn => jobs.id),
    title: text().notNull(),
    department: text().notNull(),
    grade: text().notNull(),
    /** Sorted and unique. */
    dates: date().array().notNull(),
    /** Those of `dates` that the shoot has moved from, which remain only for a paid booking. */
    supersededDates: date()
      .array()
      .notNull()
      .default(sql`'{}'`),
    lastDate: date()
      .notNull()
      .generatedAlwaysAs(sql`dates[cardinality(dates)]`),
    callTime: text(),
    places: integer().notNull().default(1),
    postcode: text().notNull(),
    ...locationColumns(),
    dayRatePence: integer().notNull(),
    description: text().notNull(),
    poNumber: text(),
    /** An unlisted job has no feed entry, alerts or applications. */
    isUnlisted: boolean().notNull().default(false),
    status: text({ enum: JOB_STATUSES }).notNull(),
    createdAt: instant().notNull(),
    /** Null for a draft, including a cancelled one. Crew see only published jobs. */
    publishedAt: instant(),
  },
  (table) => [
    index().on(table.companyId, table.id),
    index().on(table.companyId, table.status, table.id),
    index("jobs_search_index").using("gin", toJobVector(table)),
    index().on(table.shootId, table.id),
    index("jobs_feed_index")
      .on(table.department, table.id, table.lastDate, table.x, table.y, table.z)
      .where(sql`status = 'open' and not is_unlisted`),
  ],
);
