import { and, eq } from "drizzle-orm";

import type { Database } from "../client";
import { users } from "../schema/accounts";

/** Creates the account if `email` has none, so that staff can be added before their first sign-in. */
export async function grantStaffAccess(db: Database, email: string, now: Date): Promise<void> {
  await db
    .insert(users)
    .values({ email, isStaff: true, createdAt: now, updatedAt: now })
    .onConflictDoUpdate({ target: users.email, set: { isStaff: true, updatedAt: now } });
}

/** Returns false if `email` had no staff access. */
export async function revokeStaffAccess(db: Database, email: string, now: Date): Promise<boolean> {
  const rows = await db
    .update(users)
    .set({ isStaff: false, updatedAt: now })
    .where(and(eq(users.email, email), eq(users.isStaff, true)))
    .returning({ id: users.id });
  return rows.length > 0;
}
