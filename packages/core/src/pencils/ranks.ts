import * as z from "zod";

import { lockDiaries } from "@dailies/db/queries/locks";
import { listOpenPencils, listPencilViewsByIds, updatePencil } from "@dailies/db/queries/pencils";

import type { Context } from "../context";
import { notifyPencilParties } from "../notifications/notify";
import type { Task } from "../ports/task-queue";
import { runTransaction } from "../transaction";
import { broadcastPencilUpdate } from "./broadcast";

export const ANNOUNCE_RANKS_TASK: Task<{ crewUserId: string }> = {
  name: "announce-pencil-ranks",
  payloadSchema: z.object({ crewUserId: z.uuid() }),
};

async function listLaterPencilIds({ db, clock }: Context, crewUserId: string): Promise<string[]> {
  const openPencils = await listOpenPencils(db, { crewUserId }, clock.now());
  return openPencils.filter((pencil) => pencil.announcedRank > 1).map((pencil) => pencil.id);
}

/** Ranks are compared after commit, because one transaction can end or replace several pencils. */
export async function enqueueRankAnnouncement(tx: Context, crewUserId: string): Promise<void> {
  const pencilIds = await listLaterPencilIds(tx, crewUserId);
  if (pencilIds.length > 0) await tx.queue.enqueue(tx.db, ANNOUNCE_RANKS_TASK, [{ crewUserId }]);
}

/** Notifies each production whose pencil on the crew member has moved up since it was last told. */
export function announceRanks(
  context: Context,
  { crewUserId }: { crewUserId: string },
): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockDiaries(tx.db, { crewUserIds: [crewUserId] });
    const pencilIds = await listLaterPencilIds(tx, crewUserId);
    for (const pencil of await listPencilViewsByIds(
      tx.db,
      { pencilIds, bookingIds: [] },
      tx.clock.now(),
    )) {
      if (pencil.rank === null || pencil.rank >= pencil.announcedRank) continue;
      await updatePencil(tx.db, pencil.id, { announcedRank: pencil.rank });
      await notifyPencilParties(tx, pencil, ["production"], { type: "pencil_moved_up" });
      await broadcastPencilUpdate(tx, pencil);
    }
  });
}
