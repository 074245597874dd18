import { listMemberIds } from "@dailies/db/queries/companies";
import type { PencilRow } from "@dailies/db/queries/pencils";

import type { Context } from "../context";

/** Emits `pencil:update` to both parties. */
export async function broadcastPencilUpdate(tx: Context, pencil: PencilRow): Promise<void> {
  const userIds = [pencil.crewUserId, ...(await listMemberIds(tx.db, pencil.companyId))];
  tx.liveEvents.emit(userIds, "pencil:update", {
    pencilId: pencil.id,
    jobId: pencil.jobId,
    status: pencil.status,
  });
}
