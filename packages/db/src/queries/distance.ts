import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { Coordinates } from "@dailies/rules/distance";

import { crewProfiles } from "../schema/profiles";

type UnitVector = Record<"x" | "y" | "z", SQLWrapper | number>;

export function toUnitVector({ lat, lng }: Coordinates): UnitVector {
  return {
    x: sql`(cosd(${lat}) * cosd(${lng}))`,
    y: sql`(cosd(${lat}) * sind(${lng}))`,
    z: sql`sind(${lat})`,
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
