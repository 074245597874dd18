import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { Coordinates } from "@dailies/rules/distance";

import { crewProfiles } from "../schema/profiles";

export type Position = Record<"x" | "y" | "z", number>;
export type UnitVector = Record<keyof Position, SQLWrapper | number>;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Computed here because a prepared statement would evaluate the SQL equivalent for every row. */
export function toUnitVector({ lat, lng }: Coordinates): Position {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lngRadians = lng * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latRadians) * Math.cos(lngRadians),
    y: Math.cos(latRadians) * Math.sin(lngRadians),
    z: Math.sin(latRadians),
  };
}

export function calculateDotProduct(first: UnitVector, second: UnitVector): SQL<number> {
  return sql`(${first.x} * ${second.x} + ${first.y} * ${second.y} + ${first.z} * ${second.z})`;
}

/** True when `position` is within the travel radius of `home`. */
export function isWithinRadius(
  position: UnitVector,
  home: UnitVector & { minDotProduct: SQLWrapper | number } = crewProfiles,
): SQL {
  return sql`${calculateDotProduct(home, position)} >= ${home.minDotProduct}`;
}
