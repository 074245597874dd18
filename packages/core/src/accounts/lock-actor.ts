import { lockIfActive } from "@dailies/db/queries/suspensions";

import type { ActorContext } from "../context";
import { ForbiddenError } from "../refusal";

/**
 * Makes a suspension or deletion of the actor wait for `tx`, so that it also ends the jobs that
 * `tx` creates. Call it before `lockDiaries`.
 */
export async function lockActiveActor(tx: ActorContext): Promise<void> {
  if (!(await lockIfActive(tx.db, tx.actor.userId))) {
    throw new ForbiddenError("This account can no longer do that.");
  }
}
