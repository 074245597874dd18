import { and, desc, eq, getTableColumns, inArray, lte } from "drizzle-orm";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, toPage } from "../rows";
import { crewProfiles } from "../schema/profiles";
import { isWithinRadius } from "./distance";

export function listProfilesByIds(db: Database, userIds: string[]) {
  return db.select().from(crewProfiles).where(inArray(crewProfiles.userId, userIds));
}

export interface CrewFilter {
  department?: string;
  grade?: string;
  maxRatePence?: number;
  position?: { x: number; y: number; z: number };
}

export async function listMatchingProfiles(db: Database, filter: CrewFilter, page: PageRequest) {
  const { department, grade, maxRatePence, position } = filter;
  const rows = await db
    .select({ ...getTableColumns(crewProfiles), id: crewProfiles.userId })
    .from(crewProfiles)
    .where(
      and(
        eq(crewProfiles.isListed, true),
        department ? eq(crewProfiles.department, department) : undefined,
        grade ? eq(crewProfiles.grade, grade) : undefined,
        maxRatePence === undefined ? undefined : lte(crewProfiles.dayRatePence, maxRatePence),
        position && isWithinRadius(position),
        isBeforeCursor(crewProfiles.userId, page),
      ),
    )
    .orderBy(desc(crewProfiles.userId))
    .limit(page.limit + 1);
  return toPage(rows, page);
}
