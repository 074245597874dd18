import type { RateCardInput, RateCardPreview, RateMinimum } from "@dailies/api/rate-minimums";
import { upsertRateMinimum } from "@dailies/db/queries/rate-minimums";

import { assertStaff } from "../access";
import { recordStaffAction } from "../audit/record";
import type { ActorContext } from "../context";
import { runTransaction } from "../transaction";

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
