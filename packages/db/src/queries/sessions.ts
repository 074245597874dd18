import { and, desc, eq, isNull, lte, ne, sql } from "drizzle-orm";

import type { CodeKey } from "@dailies/rules/sessions";

import type { Database } from "../client";
import { type Bindings, definePreparedQuery } from "../prepared";
import { requireRow } from "../rows";
import { users } from "../schema/accounts";
import { emailChanges } from "../schema/email-changes";
import { sessions, signInRequests, verifications } from "../schema/sessions";

/** Selects the website's request by `email`, or the app's by its PKCE `challenge`. */
export type SignInRequestKey = { email: string } | { challenge: string };

const querySession = definePreparedQuery((db, { token }: Bindings<{ token: string }>) =>
  db
    .select({
      sessionId: sessions.id,
      expiresAt: sessions.expiresAt,
      userId: users.id,
      role: users.role,
      companyId: users.companyId,
      // A suspended user still reaches their own bookings, and must not reach everyone's.
      isStaff: sql<boolean>`${users.isStaff} and ${users.suspendedAt} is null`,
      isSuspended: sql<boolean>`${users.suspendedAt} is not null`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.token, token), isNull(users.deletedAt))),
);

export async function findSessionByToken(db: Database, token: string) {
  const [session] = await querySession(db, { token });
  return session;
}

export async function updateSessionExpiry(db: Database, id: string, expiresAt: Date) {
  await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, id));
}

export async function deleteSession(db: Database, id: string) {
  await db.delete(sessions).where(eq(sessions.id, id));
}

/** Deletes the sessions of `userId` except `sessionId`, and returns their ids. */
export async function deleteOtherSessions(
  db: Database,
  { userId, sessionId }: { userId: string; sessionId: string },
): Promise<string[]> {
  const rows = await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)))
    .returning({ id: sessions.id });
  return rows.map((row) => row.id);
}

/** Replaces any request for `values.email` with one that has a new id, and locks it. */
export async function replaceSignInRequest(
  db: Database,
  values: typeof signInRequests.$inferInsert,
) {
  const rows = await db
    .insert(signInRequests)
    .values(values)
    .onConflictDoUpdate({ target: signInRequests.email, set: { ...values, id: sql`excluded.id` } })
    .returning();
  return requireRow(rows);
}

export async function findSignInRequest(db: Database, id: string) {
  const [request] = await db.select().from(signInRequests).where(eq(signInRequests.id, id));
  return request;
}

export async function lockSignInRequest(db: Database, key: SignInRequestKey) {
  const matchesKey =
    "challenge" in key
      ? eq(signInRequests.challenge, key.challenge)
      : and(eq(signInRequests.email, key.email), isNull(signInRequests.challenge));
  // A challenge has several requests after the user corrects the address. The latest applies.
  const [request] = await db
    .select()
    .from(signInRequests)
    .where(matchesKey)
    .orderBy(desc(signInRequests.id))
    .limit(1)
    .for("update");
  return request;
}

export async function deleteSignInRequest(db: Database, id: string) {
  await db.delete(signInRequests).where(eq(signInRequests.id, id));
}

export async function deleteCode(db: Database, { type, email }: CodeKey) {
  // The identifier has Better Auth's format.
  await db.delete(verifications).where(eq(verifications.identifier, `${type}-otp-${email}`));
}

/** Waits for a sign-in that is using the code of `email`, so that its session is visible afterwards. */
export async function deleteSignInCode(db: Database, email: string) {
  await db.delete(signInRequests).where(eq(signInRequests.email, email));
  await deleteCode(db, { type: "sign-in", email });
}

/** Returns the ids of the deleted sessions. */
export async function deleteExpiredCredentials(db: Database, now: Date): Promise<string[]> {
  for (const table of [signInRequests, emailChanges, verifications]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
  const rows = await db
    .delete(sessions)
    .where(lte(sessions.expiresAt, now))
    .returning({ id: sessions.id });
  return rows.map((row) => row.id);
}

/** Returns whether the session exists, and makes its deletion wait until `db` ends. */
export async function lockSession(db: Database, sessionId: string): Promise<boolean> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for("key share");
  return rows.length > 0;
}
