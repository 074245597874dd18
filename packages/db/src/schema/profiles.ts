import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { EARTH_RADIUS_MILES } from "@dailies/rules/distance";

import { users } from "./accounts";
import { locationColumns } from "./columns";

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
  ...locationColumns(),
  travelRadiusMiles: integer().notNull(),
  /** The dot product of home and a position at exactly the travel radius. */
  minDotProduct: doublePrecision()
    .notNull()
    .generatedAlwaysAs(sql.raw(`cos(travel_radius_miles / ${EARTH_RADIUS_MILES}::float8)`)),
  tradingName: text(),
  tradingAddress: text(),
  vatNumber: text(),
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: integer().notNull().default(0),
  /** The last date on which each badge is verified. Null unless it is verified. */
  insuranceValidThrough: date(),
  dbsValidThrough: date(),
  unionValidThrough: date(),
  licenceValidThrough: date(),
  /** False for a suspended or deleted account: not found, alerted or pencilled. */
  isListed: boolean().notNull().default(true),
});
