import type { RateMinimum } from "@dailies/api/rate-minimums";
import { upsertRateMinimum } from "@dailies/db/queries/rate-minimums";

import { assertStaff } from "../access";
import { recordStaffAction } from "../audit/record";
import type { ActorContext } from "../context";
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
