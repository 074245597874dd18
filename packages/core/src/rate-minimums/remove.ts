import type { RateMinimum } from "@dailies/api/rate-minimums";
import { deleteRateMinimum } from "@dailies/db/queries/rate-minimums";

import { assertStaff } from "../access";
import { recordStaffAction } from "../audit/record";
import type { ActorContext } from "../context";
import { NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";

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
