import type { PencilDetail } from "@dailies/api/pencils";
import { listOpenPencils, type PencilRow, updatePencil } from "@dailies/db/queries/pencils";
import { findChallengeProblem } from "@dailies/rules/negotiations";

import { requireCompanyId } from "../access";
import type { ActorContext, Context } from "../context";
import { appendHistory } from "../history/history";
import { notifyPencilParties } from "../notifications/notify";
import { broadcastPencilUpdate } from "../pencils/broadcast";
import { ConflictError } from "../refusal";
import { amendOpenPencil } from "./amend";

async function listPencilsAhead(tx: Context, pencil: PencilRow): Promise<PencilRow[]> {
  const openPencils = await listOpenPencils(
    tx.db,
    { crewUserId: pencil.crewUserId },
    tx.clock.now(),
  );
  return openPencils.filter(
    (other) =>
      other.sequence < pencil.sequence && other.dates.some((date) => pencil.dates.includes(date)),
  );
}

export async function challengePencilsAhead(
  context: ActorContext,
  pencilId: string,
): Promise<PencilDetail> {
  requireCompanyId(context.actor);
  return amendOpenPencil(context, pencilId, "challenge.send", async (tx, pencil) => {
    const pencilsAhead = await listPencilsAhead(tx, pencil);
    const problem = findChallengeProblem({ ...pencil, rank: pencilsAhead.length + 1 });
    if (problem) throw new ConflictError(problem.code, problem.message);

    for (const pencilAhead of pencilsAhead) {
      // The event has no actor, because the challenger is anonymous.
      await appendHistory(tx, pencilAhead.id, "challenge.receive");
      await notifyPencilParties(tx, pencilAhead, ["production"], { type: "pencil_challenged" });
      await broadcastPencilUpdate(
        tx,
        await updatePencil(tx.db, pencilAhead.id, { isChallenged: true }),
      );
    }
    return { hasChallenged: true };
  });
}
