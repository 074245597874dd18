import { v7 as uuidv7 } from "uuid";

import type { MessageInput } from "@dailies/api/threads";
import type { Message } from "@dailies/api/types.gen";
import { appendMessage, getMessageByClientId } from "@dailies/db/queries/thread-messages";
import type { ThreadAccess } from "@dailies/db/queries/threads";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import type { ActorContext } from "../context";
import { ConflictError } from "../refusal";
import { getPublicClientId } from "./client-id";
import { getBurstTimes, NOTIFY_UNREAD_THREAD_TASK } from "./notify-unread";
import { findClosedReason, findMember, listRecipientIds, requireOwnThread } from "./require-thread";

function emitMessage({ liveEvents }: ActorContext, thread: ThreadAccess, message: Message): void {
  const memberIds = thread.members.map((member) => member.userId);
  const clientId = getPublicClientId(message);
  if (clientId === message.clientId) return liveEvents.emit(memberIds, "message:new", message);

  const readerIds = memberIds.filter((userId) => userId !== message.senderUserId);
  liveEvents.emit([message.senderUserId], "message:new", message);
  liveEvents.emit(readerIds, "message:new", { ...message, clientId });
}

/**
 * Stores a message and emits it to the thread's current members, after one read and one write.
 * A repeated `clientId` returns the stored message and emits nothing.
 */
export async function sendMessage(context: ActorContext, input: MessageInput): Promise<Message> {
  const { db, actor } = context;
  const thread = await requireOwnThread(context, input.threadId);
  const closedReason = findClosedReason(thread, actor.userId);
  if (closedReason) throw new ConflictError("thread_closed", closedReason);

  const now = context.clock.now();
  const text = thread.hasPaidBooking ? input.text : maskContactDetails(input.text);
  const row = {
    ...input,
    id: uuidv7(),
    senderUserId: actor.userId,
    text,
    isMasked: text !== input.text,
    createdAt: now,
  };
  const appended = await appendMessage(db, row, {
    recipientIds: listRecipientIds(thread, actor.userId),
    ...getBurstTimes(now),
  });
  if (!appended) {
    const stored = await getMessageByClientId(db, row);
    return { ...stored, createdAt: stored.createdAt.toISOString() };
  }

  const message: Message = {
    ...row,
    sequence: appended.sequence,
    senderName: findMember(thread, actor.userId)?.name ?? null,
    createdAt: now.toISOString(),
  };
  emitMessage(context, thread, message);
  if (appended.startsBurst) {
    await context.queue.enqueue(db, NOTIFY_UNREAD_THREAD_TASK, [{ threadId: thread.id }]);
  }
  return message;
}
