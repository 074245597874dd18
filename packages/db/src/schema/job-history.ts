import { sql } from "drizzle-orm";
import { bigint, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { JobEventType } from "@dailies/rules/job-history";

import { users } from "./accounts";
import { instant } from "./columns";
import { jobs } from "./jobs";

/** Append-only. Stores ids and field names, so that account deletion does not rewrite it. */
export const jobEvents = pgTable(
  "job_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    type: text().$type<JobEventType>().notNull(),
    editedFields: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** Null for an automatic change. */
    actorUserId: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.jobId, table.id)],
);
