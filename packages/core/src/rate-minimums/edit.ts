import type { RateCardInput, RateCardPreview, RateMinimum } from "@dailies/api/rate-minimums";
import { deleteRateMinimum, upsertRateMinimum } from "@dailies/db/queries/rate-minimums";

import { assertStaff } from "../access";
import { recordStaffAction } from "../audit/record";
import type { ActorContext } from "../context";
import { NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";

export async function saveRateMinimum(
  context: ActorContext,
  minimum: RateMinimum,
): Promise<RateMinimum> {
  assertStaff(context.actor);
  await runTransaction(context, async (tx) => {
    await upsertRateMinimum(tx.db, minimum);
    await recordStaffAction(tx, "rate_minimum.save", minimum);
  });
  return minimum;
}

export function removeRateMinimum(
  context: ActorContext,
  key: Pick<RateMinimum, "grade" | "effectiveFrom">,
): Promise<RateMinimum> {
  assertStaff(context.actor);
  return runTransaction(context, async (tx) => {
    const minimum = await deleteRateMinimum(tx.db, key);
    if (!minimum) throw new NotFoundError("minimum");
    await recordStaffAction(tx, "rate_minimum.remove", minimum);
    return minimum;
  });
}

export async function previewRateCard(
  { actor }: ActorContext,
  { file, effectiveFrom }: RateCardInput,
): Promise<RateCardPreview> {
  assertStaff(actor);
  // Loaded on first use, so that an idle server does not hold the encoding tables in memory.
  const { parseRateCard } = await import("./card/parse");
  return parseRateCard(Buffer.from(await file.arrayBuffer()), effectiveFrom);
}

export async function importRateMinimums(
  context: ActorContext,
  minimums: RateMinimum[],
): Promise<{ rowCount: number }> {
  assertStaff(context.actor);
  await runTransaction(context, async (tx) => {
    for (const minimum of minimums) {
      await upsertRateMinimum(tx.db, minimum);
      await recordStaffAction(tx, "rate_minimum.import", minimum);
    }
  });
  return { rowCount: minimums.length };
}
