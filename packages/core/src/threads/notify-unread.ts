import * as z from "zod";

import {
  listDueReadStates,
  lockReadState,
  type ReadStateKey,
  updateReadState,
} from "@dailies/db/queries/thread-read-states";
import { findThreadAccess } from "@dailies/db/queries/threads";
import { HOUR_MS } from "@dailies/rules/dates";

import { processIndependently } from "../batches";
import type { Context } from "../context";
import { notifyUsers } from "../notifications/notify";
import type { Task } from "../ports/task-queue";
import { runTransaction } from "../transaction";
import { findMember } from "./require-thread";

/** A recipient who has the thread open reads a message within this time, and is not notified. */
const NOTIFICATION_DELAY_SECONDS = 5;
/** A burst ends when it is read, or after this time without a message. */
const BURST_GAP_MS = HOUR_MS;

/**
 * Makes the notification prompt. It is enqueued after the message commits, to keep sending fast;
 * if a crash loses it, the scheduled run of `notifyUnreadMessages` finds the stored `notifyAt`.
 */
export const NOTIFY_UNREAD_THREAD_TASK: Task<{ threadId: string }> = {
  name: "notify-unread-thread",
  payloadSchema: z.object({ threadId: z.uuid() }),
  delaySeconds: NOTIFICATION_DELAY_SECONDS,
};

export function getBurstTimes(now: Date) {
  return {
    burstCutoff: new Date(now.getTime() - BURST_GAP_MS),
    notifyAt: new Date(now.getTime() + NOTIFICATION_DELAY_SECONDS * 1000),
  };
}

async function notifyRecipient(tx: Context, key: ReadStateKey): Promise<void> {
  const state = await lockReadState(tx.db, key);
  if (!state?.notifyAt || state.notifyAt > tx.clock.now()) return;
  await updateReadState(tx.db, key, { notifyAt: null });

  const thread = await findThreadAccess(tx.db, key.threadId);
  if (!thread || !findMember(thread, key.userId)) return;
  await notifyUsers(tx, [key.userId], {
    type: "message_unread",
    jobId: thread.jobId,
    crewUserId: thread.crewUserId,
    messageId: state.burstMessageId,
  });
}

/** Stores one notification per recipient and unread burst, in `threadId` or in every thread. */
export async function notifyUnreadMessages(context: Context, threadId?: string): Promise<void> {
  const dueKeys = await listDueReadStates(context.db, context.clock.now(), threadId);
  await processIndependently(context, "Unread message notification", dueKeys, (key) =>
    runTransaction(context, (tx) => notifyRecipient(tx, key)),
  );
}
