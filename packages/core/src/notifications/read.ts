import type { Notification } from "@dailies/api/notifications";
import type { Page, PageQuery } from "@dailies/api/paging";
import {
  countUnreadRows,
  listNotificationViews,
  setJobNotificationsRead,
  setNotificationsRead,
} from "@dailies/db/queries/notifications";
import type { PencilRow } from "@dailies/db/queries/pencils";
import { LIMITS } from "@dailies/rules/limits";
import { listNotificationTypes } from "@dailies/rules/notifications";

import type { ActorContext, Context } from "../context";
import { mapPage } from "../paging";
import { renderNotification } from "./render";

export async function listNotifications(
  { db, actor, clock }: ActorContext,
  query: PageQuery,
): Promise<Page<Notification>> {
  return mapPage(await listNotificationViews(db, actor.userId, query), (view) =>
    renderNotification(view, clock.now()),
  );
}

export async function countUnreadNotifications({
  db,
  actor,
}: ActorContext): Promise<{ unreadCount: number }> {
  return { unreadCount: await countUnreadRows(db, actor.userId, LIMITS.pageSize) };
}

export async function markNotificationsRead(
  context: ActorContext,
  ids: string[] | undefined,
): Promise<{ unreadCount: number }> {
  const { userId } = context.actor;
  await setNotificationsRead(context.db, userId, ids, context.clock.now());
  context.liveEvents.emit([userId], "data:update", {});
  return countUnreadNotifications(context);
}

/** Marks as read the notifications of `userId` about a pencil, its application and its job. */
export function markPencilNotificationsRead(
  tx: Context,
  userId: string,
  { id: pencilId, jobId, crewUserId }: PencilRow,
): Promise<void> {
  const types = listNotificationTypes(["jobs", "applications", "pencils"]);
  return setJobNotificationsRead(
    tx.db,
    userId,
    { jobId, crewUserId, pencilId, types },
    tx.clock.now(),
  );
}
