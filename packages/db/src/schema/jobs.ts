import { sql } from "drizzle-orm";
import { date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { JOB_STATUSES } from "@dailies/rules/jobs";

import { companies } from "./accounts";
import { instant, locationColumns, primaryId } from "./columns";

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
    ...locationColumns(),
    dayRatePence: integer().notNull(),
    description: text().notNull(),
    poNumber: text(),
    status: text({ enum: JOB_STATUSES }).notNull(),
    createdAt: instant().notNull(),
    /** Null for a draft, including a cancelled one. Crew see only published jobs. */
    publishedAt: instant(),
  },
  (table) => [
    index().on(table.companyId, table.id),
    index("jobs_feed_index")
      .on(table.department, table.id, table.lastDate, table.x, table.y, table.z)
      .where(sql`status = 'open'`),
  ],
);
