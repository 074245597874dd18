import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { instant, primaryId } from "./columns";

const lifetimeColumns = () => ({
  expiresAt: instant().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
});

/** Better Auth's session model. `token` authenticates nobody without its signature. */
export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    token: text().notNull().unique(),
    ipAddress: text(),
    userAgent: text(),
    ...lifetimeColumns(),
  },
  (table) => [index().on(table.userId)],
);

/** Better Auth's verification model. `value` holds a code's keyed hash and its attempt count. */
export const verifications = pgTable("verifications", {
  id: primaryId(),
  identifier: text().notNull().unique(),
  value: text().notNull(),
  ...lifetimeColumns(),
});

/** The latest request for a sign-in code, per address. */
export const signInRequests = pgTable(
  "sign_in_requests",
  {
    id: primaryId(),
    email: text().notNull().unique(),
    /** The app's PKCE challenge, or null for a request from the website. */
    challenge: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.challenge)],
);
