import * as z from "zod";

import {
  claimDueMail,
  listMailRecipientIds,
  listPushTokenIds,
  updateMailState,
} from "@dailies/db/queries/notification-deliveries";
import { MINUTE_MS } from "@dailies/rules/dates";
import {
  ALERT_KINDS,
  NOTIFICATION_KINDS,
  type NotificationType,
} from "@dailies/rules/notifications";
import { findQuietHoursEnd, ROUTINE_NOTIFICATION_TYPES } from "@dailies/rules/quiet-hours";

import { splitIntoBatches } from "../batches";
import type { Context } from "../context";
import { PUSH_BATCH_SIZE } from "../ports/push-sender";
import type { Task } from "../ports/task-queue";
import { runTransaction } from "../transaction";

const LIVE_EVENT_BATCH_SIZE = 500;
/** The time that a recipient has to read a message before it is also mailed. */
const MESSAGE_MAIL_DELAY_MS = 5 * MINUTE_MS;

const Delivery = z.object({ notificationId: z.uuid(), kind: z.enum(ALERT_KINDS) });
type Delivery = z.infer<typeof Delivery>;

const MailDelivery = Delivery.extend({ userId: z.uuid() });
export type MailDelivery = z.infer<typeof MailDelivery>;

const PushDelivery = Delivery.extend({ tokenIds: z.array(z.uuid()) });
export type PushDelivery = z.infer<typeof PushDelivery>;

interface DeliveryTasks {
  mail: Task<MailDelivery>;
  push: Task<PushDelivery>;
}

export const NOTIFICATION_TASKS: DeliveryTasks = {
  mail: { name: "send-notification-mail", payloadSchema: MailDelivery },
  push: { name: "send-notification-push", payloadSchema: PushDelivery },
};

/** Job alerts have their own queues, so that a pencil never waits behind a large audience. */
export const JOB_ALERT_TASKS: DeliveryTasks = {
  mail: { name: "send-job-alert-mail", payloadSchema: MailDelivery },
  push: { name: "send-job-alert-push", payloadSchema: PushDelivery },
};

function getDeliveryTasks({ kind }: Delivery): DeliveryTasks {
  return kind === "jobs" ? JOB_ALERT_TASKS : NOTIFICATION_TASKS;
}

async function enqueueMail(tx: Context, delivery: Delivery, userIds: string[]): Promise<void> {
  const recipientIds = await listMailRecipientIds(tx.db, userIds, delivery.kind);
  if (delivery.kind === "messages") {
    const mailDueAt = new Date(tx.clock.now().getTime() + MESSAGE_MAIL_DELAY_MS);
    await updateMailState(tx.db, delivery.notificationId, recipientIds, { mailDueAt });
    return;
  }
  const payloads = recipientIds.map((userId) => ({ ...delivery, userId }));
  await tx.queue.enqueue(tx.db, getDeliveryTasks(delivery).mail, payloads);
}

async function enqueuePush(tx: Context, delivery: Delivery, userIds: string[]): Promise<void> {
  if (!tx.pushSender) return;
  const allTokenIds = await listPushTokenIds(tx.db, userIds, delivery.kind);
  const batches = splitIntoBatches(allTokenIds, PUSH_BATCH_SIZE);
  const payloads = batches.map((tokenIds) => ({ ...delivery, tokenIds }));
  await tx.queue.enqueue(tx.db, getDeliveryTasks(delivery).push, payloads);
}

/** Starts every channel's delivery of a notification that `tx` has just stored for `userIds`. */
export async function dispatchNotification(
  tx: Context,
  { id, type }: { id: string; type: NotificationType },
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const delivery = { notificationId: id, kind: NOTIFICATION_KINDS[type] };
  const quietHoursEnd = ROUTINE_NOTIFICATION_TYPES.has(type) && findQuietHoursEnd(tx.clock.now());
  if (quietHoursEnd) {
    await updateMailState(tx.db, id, userIds, { mailDueAt: quietHoursEnd });
  } else {
    await enqueueMail(tx, delivery, userIds);
    await enqueuePush(tx, delivery, userIds);
  }
  for (const batch of splitIntoBatches(userIds, LIVE_EVENT_BATCH_SIZE)) {
    tx.liveEvents.emit(batch, "data:update", {});
  }
}

/** Enqueues the mail whose delay has ended, and the push that waited with it. */
export function enqueueDueMail(context: Context): Promise<void> {
  return runTransaction(context, async (tx) => {
    const dueMail = await claimDueMail(tx.db, tx.clock.now());
    const payloads = dueMail.map(({ id, type, userId }) => ({
      notificationId: id,
      kind: NOTIFICATION_KINDS[type],
      userId,
    }));
    await tx.queue.enqueue(tx.db, NOTIFICATION_TASKS.mail, payloads);
    for (const { id, type, userId } of dueMail) {
      if (!ROUTINE_NOTIFICATION_TYPES.has(type)) continue;
      await enqueuePush(tx, { notificationId: id, kind: NOTIFICATION_KINDS[type] }, [userId]);
    }
  });
}
