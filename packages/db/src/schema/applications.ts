import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { APPLICATION_STATUSES } from "@dailies/rules/applications";

import { instant, primaryId } from "./columns";
import { jobs } from "./jobs";
import { crewProfiles } from "./profiles";

export const applications = pgTable(
  "applications",
  {
    id: primaryId(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    crewUserId: uuid()
      .notNull()
      .references(() => crewProfiles.userId),
    note: text(),
    status: text({ enum: APPLICATION_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("applications_crew_job_unique").on(table.crewUserId, table.jobId),
    index().on(table.jobId, table.id),
  ],
);
