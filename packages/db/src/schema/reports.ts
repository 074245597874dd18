import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { REPORT_REASONS, REPORT_STATUSES, REPORT_SUBJECT_TYPES } from "@dailies/rules/reports";

import { users } from "./accounts";
import { instant, primaryId } from "./columns";

export const reports = pgTable(
  "reports",
  {
    id: primaryId(),
    reporterUserId: uuid()
      .notNull()
      .references(() => users.id),
    reportedUserId: uuid()
      .notNull()
      .references(() => users.id),
    subjectType: text({ enum: REPORT_SUBJECT_TYPES }).notNull(),
    subjectId: uuid().notNull(),
    /** A snapshot of the subject's text, so that an edit cannot remove the evidence. */
    content: text(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default("open"),
    isHidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.status, table.id),
    index().on(table.subjectId),
    index().on(table.reporterUserId),
    index().on(table.reportedUserId),
    uniqueIndex("reports_open_index")
      .on(table.reporterUserId, table.subjectId)
      .where(sql`status = 'open'`),
  ],
);
