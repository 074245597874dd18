import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { AlertToggles } from "@dailies/rules/alert-prefs";

import { users } from "./accounts";
import { instant, primaryId } from "./columns";
import { sessions } from "./sessions";

/** A user without a row has the defaults. */
export const alertPrefs = pgTable("alert_prefs", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  enabled: boolean().notNull().default(true),
  push: jsonb().$type<AlertToggles>().notNull().default({}),
  mail: jsonb().$type<AlertToggles>().notNull().default({}),
});

export const pushTokens = pgTable(
  "push_tokens",
  {
    id: primaryId(),
    token: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The cascade removes the token however its session ends. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    registeredAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sessionId)],
);
