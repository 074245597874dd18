import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type { CounterOffer } from "@dailies/rules/negotiations";
import { PENCIL_STATUSES } from "@dailies/rules/pencils";
import type { KitLine } from "@dailies/rules/pricing";

import { companies } from "./accounts";
import { instant, primaryId } from "./columns";
import { jobs } from "./jobs";
import { crewProfiles } from "./profiles";

/** The foreign keys of a record between a company and a crew member about one job. */
export const partyColumns = () => ({
  jobId: uuid()
    .notNull()
    .references(() => jobs.id),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  crewUserId: uuid()
    .notNull()
    .references(() => crewProfiles.userId),
});

const hasOpenStatus = sql`status in ('offered', 'held')`;

export const pencils = pgTable(
  "pencils",
  {
    id: primaryId(),
    /** Assigned under the crew member's lock. Orders overlapping pencils across servers. */
    sequence: bigint({ mode: "number" }).generatedByDefaultAsIdentity(),
    ...partyColumns(),
    /** Sorted and unique. */
    dates: date().array().notNull(),
    dayRatePence: integer().notNull(),
    kit: jsonb().$type<KitLine[]>().notNull(),
    status: text({ enum: PENCIL_STATUSES }).notNull(),
    isCapturing: boolean().notNull().default(false),
    lostDates: date()
      .array()
      .notNull()
      .default(sql`'{}'`),
    /** The rank that the production was last told. */
    announcedRank: integer().notNull().default(1),
    hasChallenged: boolean().notNull().default(false),
    isChallenged: boolean().notNull().default(false),
    /** The hours of an unanswered renewal request. */
    renewalHours: integer(),
    counterOffer: jsonb().$type<CounterOffer>(),
    replacedById: uuid(),
    /** The duration chosen at the offer, which a re-offer repeats. */
    expiresInHours: integer().notNull().default(48),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.jobId, table.id),
    index().on(table.companyId, table.id),
    index().on(table.crewUserId, table.id),
    index("pencils_open_crew_index").on(table.crewUserId, table.sequence).where(hasOpenStatus),
    index("pencils_open_company_index").on(table.companyId, table.id).where(hasOpenStatus),
    index("pencils_open_expiry_index").on(table.expiresAt).where(hasOpenStatus),
  ],
);
