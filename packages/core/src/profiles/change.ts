import { lockDiaries } from "@dailies/db/queries/locks";

import type { Context } from "../context";
import { runTransaction } from "../transaction";

/** Runs `work` under the lock of `crewUserId`, then refreshes that user's open screens. */
export function runCrewChange<Outer extends Context, Result>(
  context: Outer,
  crewUserId: string,
  work: (tx: Outer) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => {
    await lockDiaries(tx.db, { crewUserIds: [crewUserId] });
    tx.liveEvents.emit([crewUserId], "data:update", {});
    return work(tx);
  });
}
