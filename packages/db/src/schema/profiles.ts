import { boolean, doublePrecision, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";

export const crewProfiles = pgTable("crew_profiles", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  displayName: text().notNull(),
  department: text().notNull(),
  grade: text().notNull(),
  dayRatePence: integer().notNull(),
  kit: jsonb().$type<{ name: string; dailyHirePence: number | null }[]>().notNull().default([]),
  showreelUrl: text(),
  photoUrl: text(),
  homePostcode: text().notNull(),
  town: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  travelRadiusMiles: integer().notNull(),
  tradingName: text(),
  tradingAddress: text(),
  vatNumber: text(),
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  /** False for a suspended or deleted account: not found, alerted or pencilled. */
  isListed: boolean().notNull().default(true),
});
