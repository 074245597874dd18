import type { PencilDetail } from "@dailies/api/pencils";
import { type PencilRow, updatePencil } from "@dailies/db/queries/pencils";
import type { HistoryEventType } from "@dailies/rules/history";

import type { ActorContext } from "../context";
import { appendHistory } from "../history/history";
import { broadcastPencilUpdate } from "../pencils/broadcast";
import { lockOwnPencil } from "../pencils/lock";
import { getPencil } from "../pencils/read";
import { assertNotCapturing, assertPencilOpen } from "../pencils/transition";
import { runTransaction } from "../transaction";

/**
 * Changes the actor's open pencil without changing its status. `decide` runs under the diary's lock
 * and returns the columns to store. `eventType` is appended to the history.
 */
export function amendOpenPencil(
  context: ActorContext,
  pencilId: string,
  eventType: HistoryEventType,
  decide: (tx: ActorContext, pencil: PencilRow) => Promise<Partial<Omit<PencilRow, "status">>>,
): Promise<PencilDetail> {
  return runTransaction(context, async (tx) => {
    const pencil = await lockOwnPencil(tx, pencilId);
    assertPencilOpen(pencil);
    assertNotCapturing(pencil);
    const updated = await updatePencil(tx.db, pencilId, await decide(tx, pencil));
    await appendHistory(tx, pencilId, eventType, tx.actor.userId);
    await broadcastPencilUpdate(tx, updated);
    return getPencil(tx, pencilId);
  });
}
