import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { crewProfiles } from "../schema/profiles";

type UnitVector = Record<"x" | "y" | "z", SQLWrapper | number>;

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
