import { and, type Column, eq, inArray } from "drizzle-orm";

import type { Database } from "../client";
import { crewProfiles } from "../schema/profiles";
import { hasNoBlockWith } from "./blocks";
import type { ProfileRow } from "./profiles";

export const crewCardColumns = {
  userId: crewProfiles.userId,
  displayName: crewProfiles.displayName,
  photoUrl: crewProfiles.photoUrl,
  department: crewProfiles.department,
  grade: crewProfiles.grade,
  town: crewProfiles.town,
  lat: crewProfiles.lat,
  lng: crewProfiles.lng,
  dayRatePence: crewProfiles.dayRatePence,
  vatNumber: crewProfiles.vatNumber,
  kit: crewProfiles.kit,
  ratingAvg: crewProfiles.ratingAvg,
  ratingCount: crewProfiles.ratingCount,
  insuranceValidThrough: crewProfiles.insuranceValidThrough,
  dbsValidThrough: crewProfiles.dbsValidThrough,
  unionValidThrough: crewProfiles.unionValidThrough,
  licenceValidThrough: crewProfiles.licenceValidThrough,
  diaryConfirmedAt: crewProfiles.diaryConfirmedAt,
};

export type CrewCardRow = Pick<ProfileRow, keyof typeof crewCardColumns>;

export function listProfilesByIds(db: Database, userIds: string[]) {
  return db.select().from(crewProfiles).where(inArray(crewProfiles.userId, userIds));
}

/** Matches the profiles that no suspension, deletion or block hides from the company. */
export function isVisibleTo(companyId: string | Column) {
  return and(eq(crewProfiles.isListed, true), hasNoBlockWith({ companyId }, crewProfiles.userId));
}
