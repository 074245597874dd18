import { and, desc, eq, inArray } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { cancellations } from "../schema/cancellations";

export type CancellationRow = typeof cancellations.$inferSelect;
type NewCancellation = typeof cancellations.$inferInsert;

export async function insertCancellation(db: Database, cancellation: NewCancellation) {
  return requireRow(await db.insert(cancellations).values(cancellation).returning());
}

export async function updateCancellation(
  db: Database,
  cancellationId: string,
  changes: Partial<NewCancellation>,
) {
  return requireRow(
    await db
      .update(cancellations)
      .set(changes)
      .where(eq(cancellations.id, cancellationId))
      .returning(),
  );
}

export async function findOpenCancellation(
  db: Database,
  bookingId: string,
): Promise<CancellationRow | undefined> {
  const [cancellation] = await db
    .select()
    .from(cancellations)
    .where(and(eq(cancellations.bookingId, bookingId), eq(cancellations.status, "open")));
  return cancellation;
}

/** Returns those of `bookingIds` that have an open request. */
export async function listBookingIdsWithOpenCancellation(
  db: Database,
  bookingIds: string[],
): Promise<string[]> {
  const rows = await db
    .select({ bookingId: cancellations.bookingId })
    .from(cancellations)
    .where(and(inArray(cancellations.bookingId, bookingIds), eq(cancellations.status, "open")));
  return rows.map((row) => row.bookingId);
}

/** Lists the booking's requests, newest first. */
export function listCancellations(db: Database, bookingId: string) {
  return db
    .select()
    .from(cancellations)
    .where(eq(cancellations.bookingId, bookingId))
    .orderBy(desc(cancellations.id));
}
