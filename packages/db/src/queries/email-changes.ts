import { and, eq, not, sql } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { emailChanges } from "../schema/email-changes";
import { deleteCode } from "./sessions";

export type EmailChangeRow = typeof emailChanges.$inferSelect;

/** Replaces any pending change to `values.newEmail` with one that has a new id, and locks it. */
export async function replaceEmailChange(db: Database, values: typeof emailChanges.$inferInsert) {
  const rows = await db
    .insert(emailChanges)
    .values(values)
    .onConflictDoUpdate({
      target: emailChanges.newEmail,
      targetWhere: not(emailChanges.isConfirmed),
      set: { ...values, id: sql`excluded.id` },
    })
    .returning();
  return requireRow(rows);
}

export async function findEmailChange(db: Database, id: string) {
  const [change] = await db.select().from(emailChanges).where(eq(emailChanges.id, id));
  return change;
}

function isPendingFor(userId: string) {
  return and(eq(emailChanges.userId, userId), not(emailChanges.isConfirmed));
}

export async function lockPendingEmailChange(db: Database, userId: string) {
  const [change] = await db.select().from(emailChanges).where(isPendingFor(userId)).for("update");
  return change;
}

async function deleteCodes(db: Database, { oldEmail, newEmail }: EmailChangeRow) {
  await deleteCode(db, { type: "email-verification", email: oldEmail });
  await deleteCode(db, { type: "change-email", email: newEmail });
}

/** Deletes the user's pending change, if there is one, and its codes. */
export async function deletePendingEmailChange(db: Database, userId: string) {
  const [change] = await db.delete(emailChanges).where(isPendingFor(userId)).returning();
  if (change) await deleteCodes(db, change);
}

/** Consumes the codes of `change`, and keeps its row until `expiresAt` at the latest. */
export async function setEmailChangeConfirmed(
  db: Database,
  change: EmailChangeRow,
  expiresAt: Date,
) {
  await deleteCodes(db, change);
  await db
    .update(emailChanges)
    .set({ isConfirmed: true, expiresAt })
    .where(eq(emailChanges.id, change.id));
}

export async function deleteEmailChange(db: Database, id: string) {
  await db.delete(emailChanges).where(eq(emailChanges.id, id));
}
