import type { PencilDetail } from "@dailies/api/pencils";
import type { PencilTransition } from "@dailies/rules/pencils";

import { requireCompanyId, requireCrewUserId } from "../access";
import type { ActorContext } from "../context";
import { runTransaction } from "../transaction";
import { lockOwnPencil } from "./lock";
import { getPencil } from "./read";
import { transitionPencil } from "./transition";

function transitionOwnPencil(
  context: ActorContext,
  pencilId: string,
  transition: PencilTransition,
): Promise<PencilDetail> {
  return runTransaction(context, async (tx) => {
    const pencil = await lockOwnPencil(tx, pencilId);
    await transitionPencil(tx, pencil, transition, { actorUserId: tx.actor.userId });
    return getPencil(tx, pencilId);
  });
}

export async function acceptPencil(context: ActorContext, pencilId: string): Promise<PencilDetail> {
  requireCrewUserId(context.actor);
  return transitionOwnPencil(context, pencilId, "accept");
}

export async function declinePencil(
  context: ActorContext,
  pencilId: string,
): Promise<PencilDetail> {
  requireCrewUserId(context.actor);
  return transitionOwnPencil(context, pencilId, "decline");
}

export async function releasePencil(
  context: ActorContext,
  pencilId: string,
): Promise<PencilDetail> {
  requireCompanyId(context.actor);
  return transitionOwnPencil(context, pencilId, "release");
}
