import { and, desc, eq, gt, lte } from "drizzle-orm";

import type { Database } from "../client";
import { rateMinimums } from "../schema/rate-minimums";

const { department, grade, effectiveFrom } = rateMinimums;

/** Lists the minimum in force on `today` for every role, or only for `role`. */
export function listMinimumsInForce(
  db: Database,
  today: string,
  role?: { department: string; grade: string },
) {
  return db
    .selectDistinctOn([department, grade])
    .from(rateMinimums)
    .where(
      and(
        lte(effectiveFrom, today),
        role && and(eq(department, role.department), eq(grade, role.grade)),
      ),
    )
    .orderBy(department, grade, desc(effectiveFrom));
}

export function listFutureMinimums(db: Database, today: string) {
  return db.select().from(rateMinimums).where(gt(effectiveFrom, today)).orderBy(effectiveFrom);
}

/** Returns the deleted row, if there was one. */
export async function deleteRateMinimum(
  db: Database,
  key: { grade: string; effectiveFrom: string },
) {
  const [minimum] = await db
    .delete(rateMinimums)
    .where(and(eq(grade, key.grade), eq(effectiveFrom, key.effectiveFrom)))
    .returning();
  return minimum;
}

export async function upsertRateMinimum(db: Database, minimum: typeof rateMinimums.$inferInsert) {
  await db
    .insert(rateMinimums)
    .values(minimum)
    .onConflictDoUpdate({
      target: [department, grade, effectiveFrom],
      set: { minDayRatePence: minimum.minDayRatePence },
    });
}
