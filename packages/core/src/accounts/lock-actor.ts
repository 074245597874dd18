import { lockIfActive } from "@dailies/db/queries/suspensions";

import type { ActorContext } from "../context";
import { ForbiddenError } from "../refusal";

export const INACTIVE_ACTOR_MESSAGE = "This account can no longer do that.";

/**
 * Makes the actor's suspension, deletion or removal from their company wait for `tx`, so that it
 * sees what `tx` creates. Call it before `lockDiaries`.
 */
export async function lockActiveActor({ db, actor }: ActorContext): Promise<void> {
  const user = await lockIfActive(db, actor.userId);
  if (!user || user.companyId !== actor.companyId) throw new ForbiddenError(INACTIVE_ACTOR_MESSAGE);
}
