import { findThreadAccess, type ThreadAccess } from "@dailies/db/queries/threads";

import type { ActorContext } from "../context";
import { NotFoundError } from "../refusal";

export function findMember(thread: ThreadAccess, userId: string) {
  return thread.members.find((member) => member.userId === userId);
}

/** Returns a thread of which the actor is a current member. Staff have no access of their own. */
export async function requireOwnThread(
  { db, actor }: ActorContext,
  threadId: string,
): Promise<ThreadAccess> {
  const thread = await findThreadAccess(db, threadId);
  if (!thread || !findMember(thread, actor.userId)) throw new NotFoundError("conversation");
  return thread;
}

/** Lists the current members on the side opposite `senderUserId`. */
export function listRecipientIds(thread: ThreadAccess, senderUserId: string): string[] {
  const isCrew = (userId: string) => userId === thread.crewUserId;
  return thread.members
    .map((member) => member.userId)
    .filter((userId) => isCrew(userId) !== isCrew(senderUserId));
}

/** Returns the user-facing reason why `senderUserId` cannot send to `thread`, or null. */
export function findClosedReason(thread: ThreadAccess, senderUserId: string): string | null {
  if (thread.blockingSides.includes(senderUserId === thread.crewUserId ? "crew" : "production")) {
    return "You have blocked this account. You can unblock it in Settings.";
  }
  // A blocked sender gets the same reason as for a suspended or deleted recipient.
  const isBlocked = thread.blockingSides.length > 0;
  if (!isBlocked && listRecipientIds(thread, senderUserId).length > 0) return null;
  return "This account can no longer receive messages.";
}
