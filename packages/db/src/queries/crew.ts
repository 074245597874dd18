import { inArray } from "drizzle-orm";

import type { Database } from "../client";
import { crewProfiles } from "../schema/profiles";

export function listProfilesByIds(db: Database, userIds: string[]) {
  return db.select().from(crewProfiles).where(inArray(crewProfiles.userId, userIds));
}
