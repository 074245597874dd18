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

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    email: text().notNull().unique(),
    emailVerified: boolean().notNull().default(false),
    /** A production user's typed name. Better Auth stores "" when there is none. */
    name: text().notNull().default(""),
    /** Required by Better Auth's user model. */
    image: text(),
    phone: text(),
    role: text({ enum: USER_ROLES }),
    companyId: uuid().references((): AnyPgColumn => companies.id),
    isStaff: boolean().notNull().default(false),
    suspendedAt: instant(),
    deletedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.companyId)],
);

export const companies = pgTable("companies", {
  id: primaryId(),
  ownerUserId: uuid()
    .notNull()
    .references(() => users.id),
  name: text().notNull(),
  billingAddress: text().notNull(),
  vatNumber: text(),
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: integer().notNull().default(0),
});
