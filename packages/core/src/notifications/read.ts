import type { Notification } from "@dailies/api/notifications";
import type { Page, PageQuery } from "@dailies/api/paging";
import {
  countUnreadRows,
  listNotificationViews,
  setNotificationsRead,
} from "@dailies/db/queries/notifications";
import { LIMITS } from "@dailies/rules/limits";

import type { ActorContext } from "../context";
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
