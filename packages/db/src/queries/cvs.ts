import { and, desc, eq } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { credits, cvs } from "../schema/cvs";
import { crewProfiles } from "../schema/profiles";

type CreditRow = typeof credits.$inferSelect;
type NewCredit = typeof credits.$inferInsert;
type CreditKey = Pick<CreditRow, "id" | "crewUserId">;

export async function findCv(db: Database, crewUserId: string) {
  const [cv] = await db.select().from(cvs).where(eq(cvs.crewUserId, crewUserId));
  return cv;
}

export async function upsertCv(db: Database, cv: typeof cvs.$inferInsert): Promise<void> {
  await db.insert(cvs).values(cv).onConflictDoUpdate({ target: cvs.crewUserId, set: cv });
}

export async function updatePhotoUrl(db: Database, crewUserId: string, photoUrl: string | null) {
  await db.update(crewProfiles).set({ photoUrl }).where(eq(crewProfiles.userId, crewUserId));
}

export function listCredits(db: Database, crewUserId: string): Promise<CreditRow[]> {
  return db
    .select()
    .from(credits)
    .where(eq(credits.crewUserId, crewUserId))
    .orderBy(desc(credits.year), desc(credits.id));
}

export function countCredits(db: Database, crewUserId: string): Promise<number> {
  return db.$count(credits, eq(credits.crewUserId, crewUserId));
}

export async function insertCredit(db: Database, credit: NewCredit): Promise<CreditRow> {
  return requireRow(await db.insert(credits).values(credit).returning());
}

function hasKey({ id, crewUserId }: CreditKey) {
  return and(eq(credits.id, id), eq(credits.crewUserId, crewUserId));
}

export async function updateCredit(db: Database, credit: NewCredit & CreditKey) {
  const [updated] = await db.update(credits).set(credit).where(hasKey(credit)).returning();
  return updated;
}

export async function deleteCredit(db: Database, key: CreditKey) {
  const [deleted] = await db.delete(credits).where(hasKey(key)).returning();
  return deleted;
}
