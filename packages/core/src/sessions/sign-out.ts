import { deleteOtherSessions, deleteSession } from "@dailies/db/queries/sessions";

import type { ActorContext } from "../context";

/** Ends the actor's current session. The user's other sessions continue. */
export async function signOut({ db, liveEvents, actor }: ActorContext): Promise<void> {
  await deleteSession(db, actor.sessionId);
  liveEvents.disconnect({ sessionId: actor.sessionId });
}

export async function signOutOtherSessions({ db, liveEvents, actor }: ActorContext): Promise<void> {
  for (const sessionId of await deleteOtherSessions(db, actor)) {
    liveEvents.disconnect({ sessionId });
  }
}
