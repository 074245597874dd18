import type { Coordinates } from "@dailies/rules/distance";

import { InvalidFieldError } from "../refusal";
import districtTable from "./districts.json" with { type: "json" };
import sectorTable from "./sectors.json" with { type: "json" };

export interface Location extends Coordinates {
  town: string;
}

const districts: Record<string, Location> = districtTable;
const sectors: Record<string, Coordinates> = sectorTable;

/** Looks a normalised `postcode` up by sector, then by district. `field` names it in a refusal. */
export function locatePostcode(postcode: string, field: string): Location {
  const [outcode = "", incode = ""] = postcode.split(" ");
  const district = districts[outcode];
  if (!district) {
    throw new InvalidFieldError(
      field,
      `We do not recognise the postcode ${postcode}. Check it, or try a full one nearby.`,
    );
  }
  return { ...district, ...sectors[`${outcode} ${incode.charAt(0)}`] };
}
