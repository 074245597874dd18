import { sql } from "drizzle-orm";
import { date, doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { JOB_STATUSES } from "@dailies/rules/jobs";

import { companies } from "./accounts";
import { instant, primaryId } from "./columns";

export const jobs = pgTable(
  "jobs",
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    title: text().notNull(),
    department: text().notNull(),
    grade: text().notNull(),
    /** Sorted and unique. */
    dates: date().array().notNull(),
    lastDate: date()
      .notNull()
      .generatedAlwaysAs(sql`dates[cardinality(dates)]`),
    callTime: text(),
    places: integer().notNull().default(1),
    postcode: text().notNull(),
    town: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    dayRatePence: integer().notNull(),
    description: text().notNull(),
    status: text({ enum: JOB_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.companyId, table.id),
    index("jobs_feed_index")
      .on(table.department, table.id, table.lastDate, table.lat)
      .where(sql`status = 'open'`),
  ],
);
