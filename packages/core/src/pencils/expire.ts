import { lockDiaries } from "@dailies/db/queries/locks";
import { getPencilRow, listOverduePencils } from "@dailies/db/queries/pencils";
import { getPencilStatus, isPencilOpen } from "@dailies/rules/pencils";

import { processIndependently } from "../batches";
import type { Context } from "../context";
import { runTransaction } from "../transaction";
import { transitionPencil } from "./transition";

/** Records and announces expiries. Reads and writes apply `expiresAt` without waiting for it. */
export async function expirePencils(context: Context): Promise<void> {
  const overduePencils = await listOverduePencils(context.db, context.clock.now());
  await processIndependently(context, "expirePencils", overduePencils, ({ id, crewUserId }) =>
    runTransaction(context, async (tx) => {
      await lockDiaries(tx.db, { crewUserIds: [crewUserId] });
      const pencil = await getPencilRow(tx.db, id);
      const isStillOverdue =
        isPencilOpen(pencil.status) && getPencilStatus(pencil, tx.clock.now()) === "expired";
      if (isStillOverdue) await transitionPencil(tx, pencil, "expire");
    }),
  );
}
