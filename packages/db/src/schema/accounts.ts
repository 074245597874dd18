import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { USER_ROLES } from "@dailies/rules/accounts";

import { instant, primaryId } from "./columns";
import { toNameVector } from "./name-search";

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    email: text().notNull().unique(),
    /**
     * Always true, because every sign-in proves the address. For false, Better Auth would query its
     * `account` table, which does not exist here.
     */
    emailVerified: boolean().notNull().default(true),
    /** A production user's typed name. Better Auth stores "" when there is none. */
    name: text().notNull().default(""),
    /** Required by Better Auth's user model. */
    image: text(),
    phone: text(),
    role: text({ enum: USER_ROLES }),
    companyId: uuid().references((): AnyPgColumn => companies.id),
    isStaff: boolean().notNull().default(false),
    suspendedAt: instant(),
    suspensionReason: text(),
    deletedAt: instant(),
    /** Set by the second erasure, once no request from before the deletion can be in flight. */
    deletionFinishedAt: instant(),
    /** The keyed hash of the address of an account that was deleted while suspended. */
    barredEmailHash: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.companyId),
    index("users_email_prefix_index").on(table.email.op("text_pattern_ops")),
    index("users_name_index").using("gin", toNameVector(sql`name`)),
    index("users_suspended_index")
      .on(table.id)
      .where(sql`suspended_at is not null`),
    index("users_barred_index")
      .on(table.barredEmailHash)
      .where(sql`barred_email_hash is not null`),
    index("users_unfinished_deletion_index")
      .on(table.deletedAt)
      .where(sql`deleted_at is not null and deletion_finished_at is null`),
  ],
);

export const companies = pgTable(
  "companies",
  {
    id: primaryId(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    billingAddress: text().notNull(),
    vatNumber: text(),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
  },
  () => [index("companies_name_index").using("gin", toNameVector(sql`name`))],
);
