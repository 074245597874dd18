import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { RANKING } from "@dailies/rules/crew-ranking";
import { EARTH_RADIUS_MILES } from "@dailies/rules/distance";

import { users } from "./accounts";
import { instant, locationColumns } from "./columns";
import { toNameVector, tsvector } from "./name-search";

const SMOOTHED_RATING = `(rating_avg * rating_count + ${RANKING.priorRating} * ${RANKING.priorRatingCount}) / (rating_count + ${RANKING.priorRatingCount})`;
const RATING_POINTS = `round(${RANKING.pointsPerStar} * ${SMOOTHED_RATING})::integer`;
const INSURANCE_POINTS = `case when insurance_valid_through is null then 0 else ${RANKING.insurancePoints} end`;

export const crewProfiles = pgTable(
  "crew_profiles",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    displayName: text().notNull(),
    nameVector: tsvector()
      .notNull()
      .generatedAlwaysAs(toNameVector(sql`display_name`)),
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
    diaryConfirmedAt: instant().notNull(),
    /** Stored, because a time zone conversion for each candidate would dominate the ranking. */
    diaryConfirmedOn: date()
      .notNull()
      .generatedAlwaysAs(sql`(diary_confirmed_at at time zone 'Europe/London')::date`),
    /** The upper bound of the ranking score. Everything that depends on the job or the time is a penalty. */
    quality: integer()
      .notNull()
      .generatedAlwaysAs(sql.raw(`${RATING_POINTS} + ${INSURANCE_POINTS}`)),
  },
  (table) => {
    // Every other column that the ranking filters or scores by, so that its scans are index-only.
    const rankingColumns = [
      table.x,
      table.y,
      table.z,
      table.minDotProduct,
      table.dayRatePence,
      table.diaryConfirmedOn,
      table.insuranceValidThrough,
      table.dbsValidThrough,
      table.unionValidThrough,
      table.licenceValidThrough,
      table.userId,
    ];
    return [
      index().on(table.department),
      index("crew_profiles_grade_quality_index")
        .on(table.grade, table.quality, ...rankingColumns)
        .where(sql`is_listed`),
      index("crew_profiles_quality_index")
        .on(table.quality, ...rankingColumns, table.grade, table.nameVector)
        .where(sql`is_listed`),
      // An index-only scan needs the column of an indexed expression too.
      index("crew_profiles_name_order_index")
        .on(sql`lower(display_name)`, table.userId, table.displayName)
        .where(sql`is_listed`),
      index("crew_profiles_name_index").using("gin", table.nameVector).with({ fastupdate: false }),
    ];
  },
);
