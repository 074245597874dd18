import { desc, eq, inArray, sql } from "drizzle-orm";

import type { Database } from "../client";
import { alertPrefs, pushTokens } from "../schema/alert-prefs";

export async function findAlertPrefs(db: Database, userId: string) {
  const [row] = await db.select().from(alertPrefs).where(eq(alertPrefs.userId, userId));
  return row;
}

/** Merges the toggles in SQL, so that concurrent changes to different toggles are all kept. */
export async function mergeAlertPrefs(db: Database, changes: typeof alertPrefs.$inferInsert) {
  await db
    .insert(alertPrefs)
    .values(changes)
    .onConflictDoUpdate({
      target: alertPrefs.userId,
      set: {
        enabled: changes.enabled,
        push: sql`${alertPrefs.push} || excluded.push`,
        mail: sql`${alertPrefs.mail} || excluded.mail`,
      },
    });
}

/** Returns the user's tokens, most recently registered first. */
export function listPushTokens(db: Database, userId: string) {
  return db
    .select()
    .from(pushTokens)
    .where(eq(pushTokens.userId, userId))
    .orderBy(desc(pushTokens.registeredAt), desc(pushTokens.id));
}

/** A token that is already stored moves to the user and session of `row`. */
export async function upsertPushToken(db: Database, row: typeof pushTokens.$inferInsert) {
  await db
    .insert(pushTokens)
    .values(row)
    .onConflictDoUpdate({ target: pushTokens.token, set: row });
}

export async function deletePushTokens(db: Database, ids: string[]) {
  await db.delete(pushTokens).where(inArray(pushTokens.id, ids));
}

export async function deleteSessionPushTokens(db: Database, sessionId: string) {
  await db.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
}
