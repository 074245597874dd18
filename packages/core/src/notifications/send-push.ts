import { deletePushTokens } from "@dailies/db/queries/alert-prefs";
import {
  appendPushedTokenIds,
  listActivePushTokens,
} from "@dailies/db/queries/notification-deliveries";
import { listRecipientViews } from "@dailies/db/queries/notifications";

import type { Context } from "../context";
import type { Push, PushOutcome } from "../ports/push-sender";
import type { PushDelivery } from "./deliveries";
import { renderNotification } from "./render";

interface PendingPush {
  tokenRow: { id: string; userId: string };
  push: Push;
}

async function listPendingPushes(
  { db, clock }: Context,
  delivery: PushDelivery,
): Promise<PendingPush[]> {
  const { notificationId, tokenIds, kind } = delivery;
  const tokens = await listActivePushTokens(db, tokenIds, kind);
  const userIds = tokens.map((row) => row.userId);
  const views = await listRecipientViews(db, notificationId, userIds);

  return views.flatMap((view) => {
    const { title, body, path, isStale } = renderNotification(view, clock.now());
    if (isStale) return [];
    const data = { notificationId, userId: view.userId, path };
    return tokens
      .filter((row) => row.userId === view.userId && !view.pushedTokenIds?.includes(row.id))
      .map((row) => ({ tokenRow: row, push: { token: row.token, title, text: body, data } }));
  });
}

/** Pushes a stored notification to one batch of devices. A retry reaches only those that failed. */
export async function sendNotificationPush(
  context: Context,
  delivery: PushDelivery,
): Promise<void> {
  const pending = await listPendingPushes(context, delivery);
  if (!context.pushSender || pending.length === 0) return;

  const outcomes = await context.pushSender.sendPushes(pending.map(({ push }) => push));
  const getTokenRows = (outcome: PushOutcome) =>
    pending.filter((_, index) => outcomes[index] === outcome).map(({ tokenRow }) => tokenRow);
  await appendPushedTokenIds(context.db, delivery.notificationId, getTokenRows("sent"));
  const unregisteredIds = getTokenRows("unregistered").map((row) => row.id);
  await deletePushTokens(context.db, unregisteredIds);

  const failureCount = getTokenRows("failed").length;
  if (failureCount > 0) throw new Error(`${failureCount} of ${pending.length} pushes failed`);
}
