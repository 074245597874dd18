import { eq } from "drizzle-orm";

import type { Database } from "../client";
import { type Bindings, definePreparedQuery } from "../prepared";
import { crewProfiles } from "../schema/profiles";

export type ProfileRow = typeof crewProfiles.$inferSelect;

const queryProfile = definePreparedQuery((db, { userId }: Bindings<{ userId: string }>) =>
  db.select().from(crewProfiles).where(eq(crewProfiles.userId, userId)),
);

export async function findProfile(db: Database, userId: string): Promise<ProfileRow | undefined> {
  const [profile] = await queryProfile(db, { userId });
  return profile;
}

/** An undefined property of `profile` keeps its stored value. `diaryConfirmedAt` is insert-only. */
export async function upsertProfile(db: Database, profile: typeof crewProfiles.$inferInsert) {
  const { userId: _userId, diaryConfirmedAt: _diaryConfirmedAt, ...changes } = profile;
  await db
    .insert(crewProfiles)
    .values(profile)
    .onConflictDoUpdate({ target: crewProfiles.userId, set: changes });
}
