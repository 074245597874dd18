import { setMessageNotificationsRead } from "@dailies/db/queries/notifications";
import {
  countReceivedAfter,
  lockReadState,
  sumUnreadCounts,
  updateReadState,
} from "@dailies/db/queries/thread-read-states";

import { requireParty } from "../access";
import type { ActorContext } from "../context";
import { runTransaction } from "../transaction";
import { requireOwnThread } from "./require-thread";

export async function countUnreadMessages({ db, actor }: ActorContext) {
  // The website requests this before it has loaded the account's setup state.
  if (actor.role !== "crew" && actor.companyId === null) return { unreadCount: 0 };
  return { unreadCount: await sumUnreadCounts(db, requireParty(actor), actor.userId) };
}

/** Advances the actor's read position to `sequence`. It never moves back. */
export async function markThreadRead(
  context: ActorContext,
  { id, sequence }: { id: string; sequence: number },
): Promise<{ unreadCount: number }> {
  const { userId } = context.actor;
  const thread = await requireOwnThread(context, id);
  const readSequence = Math.min(sequence, thread.lastSequence);

  return runTransaction(context, async (tx) => {
    const state = await lockReadState(tx.db, { userId, threadId: id });
    if (!state || state.unreadCount === 0) return { unreadCount: 0 };
    if (readSequence <= state.readSequence) return { unreadCount: state.unreadCount };

    const unreadCount = await countReceivedAfter(tx.db, thread, userId, readSequence);
    const isRead = unreadCount === 0;
    await updateReadState(tx.db, state, {
      readSequence,
      unreadCount,
      notifyAt: isRead ? null : state.notifyAt,
    });
    tx.liveEvents.emit([userId], "thread:read", { threadId: id });
    if (isRead) {
      const updatedCount = await setMessageNotificationsRead(tx.db, userId, thread, tx.clock.now());
      if (updatedCount > 0) tx.liveEvents.emit([userId], "data:update", {});
    }
    return { unreadCount };
  });
}
